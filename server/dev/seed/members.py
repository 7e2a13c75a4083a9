"""The test logins: staff, trading pharmacies and applicants."""

from datetime import timedelta

from stdnum.tr import vkn

from dev.factories import PharmacyFactory, StaffFactory, create_iban
from dev.seed.licenses import attach_license
from raftan.clock import get_current_time
from raftan.database import session
from raftan.models.members import IbanChange, Member, MemberStatus, Pharmacy
from raftan.models.staff import StaffAction, StaffDecision

EMAIL_DOMAIN = "raftan.example"
REJECT_REASON = (
    "Ruhsat belgesi okunmuyor. Lütfen belgenin tamamını gösteren net bir kopya yükleyin."
)
SUSPENSION_REASON = "İlandaki partiden farklı partide ürün gönderildiği iki kez doğrulandı."

# (login, name, city, district)
TRADING_PHARMACIES = [
    ("seller", "Kordon Eczanesi", "İzmir", "Konak"),
    ("buyer", "Çınar Eczanesi", "İstanbul", "Kadıköy"),
    ("baskent", "Başkent Eczanesi", "Ankara", "Çankaya"),
    ("uludag", "Uludağ Eczanesi", "Bursa", "Nilüfer"),
    ("falez", "Falez Eczanesi", "Antalya", "Muratpaşa"),
    ("taskopru", "Taşköprü Eczanesi", "Adana", "Seyhan"),
    ("meram", "Meram Bağları Eczanesi", "Konya", "Meram"),
    ("erciyes", "Erciyes Eczanesi", "Kayseri", "Melikgazi"),
    ("iskele", "İskele Eczanesi", "Samsun", "Atakum"),
    ("dicle", "Dicle Eczanesi", "Diyarbakır", "Kayapınar"),
    ("palandoken", "Palandöken Eczanesi", "Erzurum", "Yakutiye"),
    ("begonvil", "Begonvil Eczanesi", "Muğla", "Bodrum"),
    ("suspended", "Meriç Eczanesi", "Edirne", "Keşan"),
]
# (login, name, city, district, time since submission)
APPLICANTS = [
    ("pending", "Moda Eczanesi", "İstanbul", "Kadıköy", timedelta(hours=26)),
    ("lale", "Lale Eczanesi", "Eskişehir", "Odunpazarı", timedelta(hours=5)),
    ("gunes", "Güneş Eczanesi", "Trabzon", "Ortahisar", timedelta(hours=2)),
    ("yildiz", "Yıldız Eczanesi", "Gaziantep", "Şahinbey", timedelta(minutes=20)),
    ("rejected", "Defne Eczanesi", "Hatay", "Antakya", timedelta(days=3)),
]


def create_staff() -> Member:
    return StaffFactory(email=f"staff@{EMAIL_DOMAIN}")


def create_pharmacy(
    number: int, login: str, name: str, city: str, district: str, age: timedelta
) -> Pharmacy:
    """Create a pending pharmacy. Its identifiers derive from `number`."""
    submitted_at = get_current_time() - age
    tax_digits = f"8000000{number:02d}"
    pharmacy = PharmacyFactory(
        member__email=f"{login}@{EMAIL_DOMAIN}",
        member__status=MemberStatus.PENDING,
        member__created_at=submitted_at,
        name=name,
        city=city,
        district=district,
        address=f"Örnek Mahallesi, Deneme Caddesi No: {3 * number}",
        phone=f"+90555000{number:04d}",
        license_no=f"34019{number:02d}",
        tax_no=tax_digits + vkn.calc_check_digit(tax_digits),
        iban=create_iban(number),
        submitted_at=submitted_at,
        terms_accepted_at=submitted_at,
    )
    attach_license(pharmacy)
    return pharmacy


def add_decision(
    staff: Member,
    pharmacy: Pharmacy,
    action: StaffAction,
    age: timedelta,
    reason: str | None = None,
) -> None:
    session.add(
        StaffDecision(
            staff_id=staff.id,
            member_id=pharmacy.member_id,
            action=action,
            subject_id=pharmacy.id,
            reason=reason,
            created_at=get_current_time() - age,
        )
    )


def create_pharmacies(staff: Member) -> dict[str, Pharmacy]:
    """Return the verified pharmacies by login. All but `suspended` are approved."""
    pharmacies = {}
    for number, (login, *details) in enumerate(TRADING_PHARMACIES, start=1):
        age = timedelta(days=400 - 12 * number)
        pharmacy = create_pharmacy(number, login, *details, age)
        pharmacy.member.status = MemberStatus.APPROVED
        pharmacy.verified_at = pharmacy.submitted_at + timedelta(days=1)
        pharmacy.phone_verified = True
        add_decision(staff, pharmacy, StaffAction.APPROVE_APPLICATION, age - timedelta(days=1))
        pharmacies[login] = pharmacy

    suspended = pharmacies["suspended"]
    suspended.member.status = MemberStatus.SUSPENDED
    suspended.member.reject_reason = SUSPENSION_REASON
    add_decision(staff, suspended, StaffAction.SUSPEND_MEMBER, timedelta(days=2), SUSPENSION_REASON)
    return pharmacies


def create_applications(staff: Member) -> None:
    applicants = {
        login: create_pharmacy(number, login, *details)
        for number, (login, *details) in enumerate(APPLICANTS, start=len(TRADING_PHARMACIES) + 1)
    }
    # A duplicate licence number is one of the flags that the reviewer sees.
    applicants["gunes"].license_no = applicants["yildiz"].license_no

    rejected = applicants["rejected"]
    rejected.member.status = MemberStatus.REJECTED
    rejected.member.reject_reason = REJECT_REASON
    add_decision(staff, rejected, StaffAction.REJECT_APPLICATION, timedelta(days=2), REJECT_REASON)


def request_iban_change(pharmacy: Pharmacy) -> None:
    requested_at = get_current_time() - timedelta(hours=3)
    session.add(IbanChange(pharmacy=pharmacy, iban=create_iban(77), created_at=requested_at))
