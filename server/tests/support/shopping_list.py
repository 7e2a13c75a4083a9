"""A buyer's requests, from the shopping list to the cart."""


def add_to_list(client, product, qty=10):
    line = {"product_id": str(product.id), "qty": qty}
    return client.post("/shopping-list/lines", json={"lines": [line]})


def list_quantities(client):
    return [line["qty"] for line in client.get("/shopping-list").json["lines"]]


def get_plan(client):
    response = client.get("/shopping-list/plan")
    assert response.status_code == 200, response.json
    return response.json


def list_plan_lines(plan):
    return [line for group in plan["groups"] for line in group["lines"]]


def accept_plan(client, plan):
    lines = [line for line in list_plan_lines(plan) if not line["is_kept"]]
    return client.post(
        "/shopping-list/plan/accept",
        json={
            "lines": [{"offer_id": line["offer_id"], "qty": line["qty"]} for line in lines],
            "replaced_line_ids": [line["id"] for line in plan["replaced_lines"]],
            "total_kurus": plan["total_kurus"],
        },
    )
