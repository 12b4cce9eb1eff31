// On a device, `thumbColor` applies in both states. react-native-web turns the thumb teal when on.
const SWITCH_THUMB_RULE = "div:has(+ input[role='switch']) { background-color: white !important }";

export function addPreviewStyles(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = SWITCH_THUMB_RULE;
  document.head.append(styleElement);
}
