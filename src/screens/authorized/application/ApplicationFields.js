import { useTranslation } from 'react-i18next';
import AttachmentField from '../../../components/form/AttachmentField';
import ChoiceRow from '../../../components/form/ChoiceRow';
import FieldMessage from '../../../components/form/FieldMessage';
import FormTextField from '../../../components/form/FormTextField';
import Row from '../../../components/view/Row';
import SectionHeading from '../../../components/view/SectionHeading';
import AddressFields from './AddressFields';
import { MAX_NUMBER_LENGTH } from './applicationForm';
import IbanField from './IbanField';
import LegalLinks from './LegalLinks';
import PharmacyNameField from './PharmacyNameField';
import PhoneField from './PhoneField';
import ScrollingController from './ScrollingController';

/** The fields of the application, as children of the ScrollView of `scrollRef`. */
const ApplicationFields = ({ form, scrollRef }) => {
  const { t } = useTranslation();
  const { control, getNextFieldProps } = form;

  return (
    <>
      <SectionHeading hasMarker title={t('application.sections.pharmacy')} />
      <PharmacyNameField
        control={control}
        {...getNextFieldProps('license_no')}
      />
      <Row gap="md" align="flex-start">
        <FormTextField
          fill
          control={control}
          name="license_no"
          label={t('application.fields.licenseNo')}
          maxLength={MAX_NUMBER_LENGTH}
          inputMode="numeric"
          {...getNextFieldProps('tax_no')}
        />
        <FormTextField
          fill
          control={control}
          name="tax_no"
          label={t('application.fields.taxNo')}
          maxLength={MAX_NUMBER_LENGTH}
          inputMode="numeric"
          {...getNextFieldProps('phone')}
        />
      </Row>
      <PhoneField control={control} hint={t('application.hints.phone')} />

      <AddressFields
        form={form}
        scrollRef={scrollRef}
        hint={t('application.hints.address')}
      />

      <SectionHeading hasMarker title={t('application.sections.bank')} />
      <IbanField control={control} />

      <SectionHeading hasMarker title={t('application.sections.document')} />
      <ScrollingController
        control={control}
        name="documents"
        scrollRef={scrollRef}
      >
        {field => (
          <AttachmentField
            {...field}
            acceptsPdf
            hint={t('application.hints.document')}
          />
        )}
      </ScrollingController>

      <ScrollingController
        control={control}
        name="accepts_terms"
        scrollRef={scrollRef}
      >
        {({ value, onChange, error }) => (
          <>
            <ChoiceRow
              role="checkbox"
              label={t('application.fields.terms')}
              isSelected={value}
              onPress={() => onChange(!value)}
            />
            <FieldMessage error={error} />
          </>
        )}
      </ScrollingController>
      <LegalLinks />
    </>
  );
};

export default ApplicationFields;
