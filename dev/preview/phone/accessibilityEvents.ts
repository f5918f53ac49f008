import {AccessibilityInfo} from 'react-native';

// react-native-web lacks this function, and the preview has no screen reader to notify.
AccessibilityInfo.sendAccessibilityEvent = () => undefined;
