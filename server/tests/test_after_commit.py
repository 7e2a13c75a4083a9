from raftan.database import call_after_commit, session


def test_callback_runs_after_commit():
    calls = []
    call_after_commit(lambda: calls.append("called"))

    session.commit()

    assert calls == ["called"]


def test_rollback_discards_callback():
    calls = []
    call_after_commit(lambda: calls.append("called"))

    session.rollback()
    session.commit()

    assert calls == []


def test_savepoint_release_does_not_run_callback():
    calls = []
    call_after_commit(lambda: calls.append("called"))

    session.begin_nested().commit()

    assert calls == []


def test_failing_callback_does_not_block_the_next():
    calls = []
    call_after_commit(lambda: 1 / 0)
    call_after_commit(lambda: calls.append("called"))

    session.commit()

    assert calls == ["called"]
