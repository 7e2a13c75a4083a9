from datetime import datetime

import pytest

from raftan.business_days import add_business_days
from tests.support.vectors import load_cases


@pytest.mark.parametrize("case", load_cases("business_days"), ids=lambda case: case["input"])
@pytest.mark.parametrize(
    ("day_count", "key"), [(1, "next_business_day"), (3, "third_business_day")]
)
def test_business_days_skip_weekends_and_holidays(case, day_count, key):
    business_day = add_business_days(datetime.fromisoformat(case["input"]), day_count)

    assert business_day.isoformat() == case["expected"][key]
