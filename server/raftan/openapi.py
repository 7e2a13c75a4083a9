"""Prints the OpenAPI document of the routes: python -m raftan.openapi"""

import json

from flask import Flask

from raftan.app import register_api

if __name__ == "__main__":
    specification = register_api(Flask("raftan")).spec.to_dict()
    print(json.dumps(specification, indent=2, sort_keys=True, ensure_ascii=False))
