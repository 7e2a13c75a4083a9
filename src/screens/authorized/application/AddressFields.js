import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/form/FormTextField';
import SelectField from '../../../components/form/SelectField';
import SectionHeading from '../../../components/view/SectionHeading';
import {
  listDistrictOptions,
  PROVINCE_OPTIONS,
} from '../../../utils/provinces';
import { MAX_ADDRESS_LENGTH } from './applicationForm';
import ScrollingController from './ScrollingController';

/** Province, district and street address, as children of the ScrollView of `scrollRef`. */
const AddressFields = ({ form, scrollRef, hint }) => {
  const { t } = useTranslation();
  const { control } = form;
  const city = useWatch({ control, name: 'city' });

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
        hint={hint}
        maxLength={MAX_ADDRESS_LENGTH}
        autoCapitalize="words"
        autoComplete="street-address"
      />
    </>
  );
};

export default AddressFields;
