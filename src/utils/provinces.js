import DISTRICTS_BY_PROVINCE from '../../assets/provinces/provinces.json';

const createOption = name => ({ value: name, label: name });

/** The 81 provinces in Turkish alphabetical order, as options of a SelectField or OptionSheet. */
export const PROVINCE_OPTIONS = Object.keys(DISTRICTS_BY_PROVINCE).map(
  createOption,
);

export const listDistrictOptions = province =>
  (DISTRICTS_BY_PROVINCE[province] ?? []).map(createOption);
