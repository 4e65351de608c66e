export interface LiveActivity {
  isAllowed(): boolean;
}
