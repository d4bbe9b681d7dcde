/** The part of SportRules that says which boxes a printed score sheet has. */
export interface SheetFormat {
  periodDigitCount: number;
  finalDigitCount: number;
  finalLabel: string;
  /** Columns for overtime, extra time or extra innings. */
  extraPeriodCount?: number;
  /** True when only a knockout game goes past regulation: to the extra periods, then to a shootout. */
  hasKnockoutShootout?: boolean;
  /** True when the last column holds the sum of the periods, and the score is computed from them. */
  isFinalPeriodTotal?: boolean;
}
