import { useTranslation } from 'react-i18next';
import AttachmentRow from '../../../components/view/AttachmentRow';
import Card from '../../../components/view/Card';
import LabeledValue from '../../../components/view/LabeledValue';
import Row from '../../../components/view/Row';
import SectionHeading from '../../../components/view/SectionHeading';
import { formatIban, formatPhone } from '../../../utils/identifiers';

/** The member's own pharmacy record. `action` sits beside the title, and `children` at the end. */
const PharmacyCard = ({ title, pharmacy, action, hasIban, children }) => {
  const { t } = useTranslation();

  return (
    <Card>
      <SectionHeading title={title} action={action} />
      <Row align="flex-start">
        <LabeledValue
          label={t('application.fields.licenseNo')}
          value={pharmacy.license_no}
        />
        <LabeledValue
          label={t('application.fields.taxNo')}
          value={pharmacy.tax_no}
        />
      </Row>
      <Row align="flex-start">
        <LabeledValue
          label={t('application.fields.phone')}
          value={formatPhone(pharmacy.phone)}
        />
        <LabeledValue
          label={t('profile.pharmacy.location')}
          value={`${pharmacy.district}, ${pharmacy.city}`}
        />
      </Row>
      <LabeledValue
        fill={false}
        label={t('application.fields.address')}
        value={pharmacy.address}
      />
      {hasIban && (
        <LabeledValue
          fill={false}
          label={t('application.fields.iban')}
          value={formatIban(pharmacy.iban)}
        />
      )}
      {pharmacy.license_document && (
        <AttachmentRow upload={pharmacy.license_document} />
      )}
      {children}
    </Card>
  );
};

export default PharmacyCard;
