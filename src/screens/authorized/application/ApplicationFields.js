import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AttachmentField from '../../../components/form/AttachmentField';
import ChoiceRow from '../../../components/form/ChoiceRow';
import FieldMessage from '../../../components/form/FieldMessage';
import FormTextField from '../../../components/form/FormTextField';
import SelectField from '../../../components/form/SelectField';
import Row from '../../../components/view/Row';
import SectionHeading from '../../../components/view/SectionHeading';
import {
  listDistrictOptions,
  PROVINCE_OPTIONS,
} from '../../../utils/provinces';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from './applicationForm';
import IbanField from './IbanField';
import LegalLinks from './LegalLinks';
import ScrollingController from './ScrollingController';

const MAX_NUMBER_LENGTH = 24;

/** The fields of the application, as children of the ScrollView of `scrollRef`. */
const ApplicationFields = ({ form, scrollRef }) => {
  const { t } = useTranslation();
  const { control } = form;
  const city = useWatch({ control, name: 'city' });

  const focusOnReturn = name => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  });

  const handleCityChange = nextCity => {
    if (nextCity !== city) {
      form.setValue('city', nextCity, {
        shouldDirty: true,
        shouldValidate: true,
      });
      form.setValue('district', '');
    }
  };

  return (
    <>
      <SectionHeading hasMarker title={t('application.sections.pharmacy')} />
      <FormTextField
        control={control}
        name="name"
        label={t('application.fields.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="organization"
        {...focusOnReturn('license_no')}
      />
      <Row gap="md" align="flex-start">
        <FormTextField
          fill
          control={control}
          name="license_no"
          label={t('application.fields.licenseNo')}
          maxLength={MAX_NUMBER_LENGTH}
          inputMode="numeric"
          {...focusOnReturn('tax_no')}
        />
        <FormTextField
          fill
          control={control}
          name="tax_no"
          label={t('application.fields.taxNo')}
          maxLength={MAX_NUMBER_LENGTH}
          inputMode="numeric"
          {...focusOnReturn('phone')}
        />
      </Row>
      <FormTextField
        control={control}
        name="phone"
        label={t('application.fields.phone')}
        hint={t('application.hints.phone')}
        placeholder="05XX XXX XX XX"
        maxLength={MAX_NUMBER_LENGTH}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
      />

      <SectionHeading hasMarker title={t('application.sections.address')} />
      <ScrollingController control={control} name="city" scrollRef={scrollRef}>
        {field => (
          <SelectField
            {...field}
            label={t('application.fields.city')}
            placeholder={t('application.hints.choose')}
            options={PROVINCE_OPTIONS}
            onChange={handleCityChange}
          />
        )}
      </ScrollingController>
      <ScrollingController
        control={control}
        name="district"
        scrollRef={scrollRef}
      >
        {field => (
          <SelectField
            {...field}
            label={t('application.fields.district')}
            placeholder={
              city
                ? t('application.hints.choose')
                : t('application.hints.chooseCityFirst')
            }
            options={listDistrictOptions(city)}
            disabled={!city}
          />
        )}
      </ScrollingController>
      <FormTextField
        multiline
        control={control}
        name="address"
        label={t('application.fields.address')}
        hint={t('application.hints.address')}
        maxLength={MAX_ADDRESS_LENGTH}
        autoCapitalize="words"
        autoComplete="street-address"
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
