export interface VerificationResult {
  summary: string;
  failures: string[];
}
