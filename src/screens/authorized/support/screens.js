import ThreadScreen from './ThreadScreen';

export default { Thread: ThreadScreen };
