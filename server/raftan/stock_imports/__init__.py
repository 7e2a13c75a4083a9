"""Turns a stock file into offers: read, preview, publish. Only publishing stores anything."""
