"""Runs trades on a deployment of its own while it injects faults: python -m faults"""
