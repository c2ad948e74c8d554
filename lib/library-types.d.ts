import 'react-native-svg';

// Phosphor's per-icon sources pass `className`, which only its web target declares.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
