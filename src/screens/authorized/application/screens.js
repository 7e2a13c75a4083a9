import ApplicationFormScreen from './ApplicationFormScreen';

export default { ApplicationForm: ApplicationFormScreen };
