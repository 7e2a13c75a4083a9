import NewThreadScreen from './NewThreadScreen';
import ThreadScreen from './ThreadScreen';

export default { Thread: ThreadScreen, NewThread: NewThreadScreen };
