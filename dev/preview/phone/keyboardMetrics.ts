import {Keyboard} from 'react-native';

// react-native-web lacks this function, and the preview has no on-screen keyboard.
Keyboard.metrics = () => undefined;
