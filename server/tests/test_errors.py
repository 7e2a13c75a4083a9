def test_unknown_path_has_the_error_shape(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert (response.status_code, response.json) == (
        404,
        {
            "code": "not_found",
            "message": "Aradığınız kayıt bulunamadı.",
            "field_errors": {},
            "details": {},
        },
    )


def test_anonymous_error_follows_accept_language(anonymous_client):
    response = anonymous_client.get("/unknown", headers={"Accept-Language": "en-GB"})

    assert response.json["message"] == "We could not find that."
