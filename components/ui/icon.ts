/** A Phosphor icon. Import each from `phosphor-react-native/src/icons/<Name>`. */
export type { Icon } from 'phosphor-react-native';
