import type { FoodRating } from '../../records/kinds/food';
import type { Diagnosis, DietType, FlareStatus, GutFactor } from '../../records/kinds/profile';
import type { Component } from '../catalogue/components';
import type { FoodAttribute } from '../catalogue/food.type';

// prettier-ignore
export type MedicineCondition =
  | 'immunosuppressant' | 'grapefruitSensitive' | 'alcoholReactive' | 'tofacitinib' | 'methotrexate'
  | 'ciprofloxacin' | 'ozanimod' | 'unidentifiedMedicine';

/** A fact about the person that a rule can depend on. */
export type Condition =
  | 'always'
  | 'foodAllergy'
  | 'pregnant'
  | Diagnosis
  | FlareStatus
  | DietType
  | GutFactor
  | MedicineCondition;

export interface FoodRule {
  attributes: FoodAttribute[];
  /** The strictest rating among the person's conditions applies. */
  ratings: Partial<Record<Condition, 'caution' | 'avoid'>>;
  /** Follows the food's name and a colon. */
  reason: string;
  guidance: string;
  gentlerTip?: string;
  /** True when the rule concerns symptoms only, so "sits well" in My foods may ease it. */
  isTolerance?: boolean;
}

export interface Finding {
  rating: FoodRating;
  reason: string;
  /** Among equal ratings, a safety finding (allergy, medicine, blockage) is listed first. */
  isSafety?: boolean;
  component?: Component;
  guidance?: string;
  gentlerTip?: string;
}
