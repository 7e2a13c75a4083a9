import { useTranslation } from 'react-i18next';
import LabeledValue from '../../../../components/view/LabeledValue';
import Row from '../../../../components/view/Row';
import { formatIban } from '../../../../utils/identifiers';
import LicenseDocument from './LicenseDocument';
import PhoneVerification from './PhoneVerification';
import ReviewFlags from './ReviewFlags';

/** What a pharmacy submitted, with the automatic checks. Render it inside a Card. */
const PharmacyRecord = ({ member, record }) => {
  const { t } = useTranslation();
  const { pharmacy } = record;
  return (
    <>
      <Row align="flex-start">
        <LabeledValue
          label={t('staff.record.licenseNumber')}
          value={pharmacy.license_no}
        />
        <LabeledValue
          label={t('staff.record.taxNumber')}
          value={pharmacy.tax_no}
        />
      </Row>
      <LabeledValue
        fill={false}
        label={t('staff.record.iban')}
        value={formatIban(pharmacy.iban)}
      />
      <LabeledValue
        fill={false}
        variant="body"
        label={t('staff.record.contact')}
        value={`${pharmacy.address}\n${member.email}`}
      />
      <PhoneVerification pharmacy={pharmacy} />
      <ReviewFlags pharmacy={pharmacy} flags={record.flags} />
      <LicenseDocument upload={record.license_document} />
    </>
  );
};

export default PharmacyRecord;
