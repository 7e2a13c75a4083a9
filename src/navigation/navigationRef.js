import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigating from outside a screen, as when a system notification is pressed. */
export default createNavigationContainerRef();
