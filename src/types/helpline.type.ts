export interface Helpline {
  name: string;
  phone?: string;
  sms?: string;
  /** The word that the first text message must contain. */
  smsKeyword?: string;
  chatUrl?: string;
  hours?: string;
  note?: string;
}

export interface CountryHelplines {
  /** The first one reaches an ambulance. */
  emergencyNumbers: string[];
  lines: Helpline[];
}
