// Import this first: libraries read Platform.OS while they load. Jest's default is iOS.
import { Platform } from 'react-native';

Platform.OS = 'android';
