export interface WebViewProps {
  /** An HTTPS URL. */
  url: string;
  onLoad(): void;
  onError(): void;
}
