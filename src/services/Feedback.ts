export type HapticKind = 'impact' | 'success' | 'warning';

export interface Feedback {
  playHaptic(kind: HapticKind): void;
  playAlertSound(): void;
}
