export type MedicineClass =
  | 'aminosalicylate'
  | 'systemicSteroid'
  | 'localSteroid'
  | 'thiopurine'
  | 'methotrexate'
  | 'calcineurinInhibitor'
  | 'biologic'
  | 'jakInhibitor'
  | 's1pModulator'
  | 'antibiotic'
  | 'symptomRelief'
  | 'supplement';

export interface Medicine {
  id: string;
  name: string;
  /** Brand names and regional spellings. */
  otherNames: string[];
  medicineClass: MedicineClass;
  description: string;
}

export const MEDICINE_CLASS_LABELS: Record<MedicineClass, string> = {
  aminosalicylate: 'Aminosalicylate (5-ASA)',
  systemicSteroid: 'Steroid',
  localSteroid: 'Gut-targeted steroid',
  thiopurine: 'Immunosuppressant',
  methotrexate: 'Immunosuppressant',
  calcineurinInhibitor: 'Immunosuppressant',
  biologic: 'Biologic',
  jakInhibitor: 'JAK inhibitor',
  s1pModulator: 'S1P modulator',
  antibiotic: 'Antibiotic',
  symptomRelief: 'Symptom relief',
  supplement: 'Supplement',
};

function defineMedicines(
  medicineClass: MedicineClass,
  description: string,
  otherNamesByName: Record<string, string[]>,
): Medicine[] {
  return Object.entries(otherNamesByName).map(([name, otherNames]) => ({
    id: name.toLowerCase().replace(/\W+/g, '-'),
    name,
    otherNames,
    medicineClass,
    description,
  }));
}

export const MEDICINES: Medicine[] = [
  ...defineMedicines(
    'aminosalicylate',
    'Calms inflammation in the lining of the bowel. Mostly used for ulcerative colitis.',
    {
      Mesalazine: [
        'Mesalamine',
        'Asacol',
        'Pentasa',
        'Octasa',
        'Salofalk',
        'Mezavant',
        'Lialda',
        'Apriso',
        'Canasa',
        'Rowasa',
        'Delzicol',
        'Mesacol',
      ],
      Sulfasalazine: ['Sulphasalazine', 'Salazopyrin', 'Azulfidine'],
      Balsalazide: ['Colazide', 'Colazal'],
      Olsalazine: ['Dipentum'],
    },
  ),
  ...defineMedicines(
    'systemicSteroid',
    'Damps down inflammation throughout the body to settle a flare. It can affect sleep, mood and appetite.',
    {
      Prednisolone: ['Deltacortril', 'Wysolone', 'Omnacortil', 'Pred'],
      Prednisone: ['Deltasone', 'Rayos'],
      Methylprednisolone: ['Medrol', 'Medrone'],
      Hydrocortisone: ['Cortef'],
      Dexamethasone: ['Decadron'],
    },
  ),
  ...defineMedicines(
    'localSteroid',
    'A steroid that works mainly inside the gut, so less of it reaches the rest of the body.',
    {
      Budesonide: ['Entocort', 'Budenofalk', 'Cortiment', 'Uceris', 'Ortikos'],
      Beclometasone: ['Beclomethasone', 'Clipper'],
    },
  ),
  ...defineMedicines(
    'thiopurine',
    'Quietens the immune system over some months to help keep IBD in remission. It comes with regular blood tests.',
    {
      Azathioprine: ['Imuran', 'Azasan', 'Azoran', 'Imurel'],
      Mercaptopurine: ['6-MP', '6MP', 'Purinethol', 'Xaluprine'],
      Tioguanine: ['Thioguanine', 'Lanvis'],
    },
  ),
  ...defineMedicines(
    'methotrexate',
    "Quietens the immune system, mostly in Crohn's disease. It comes with regular blood tests and can harm a pregnancy.",
    {
      Methotrexate: [
        'MTX',
        'Metoject',
        'Maxtrex',
        'Nordimet',
        'Trexall',
        'Otrexup',
        'Rasuvo',
        'Folitrax',
      ],
    },
  ),
  ...defineMedicines(
    'calcineurinInhibitor',
    'A fast-acting immune suppressant that specialists use for severe disease.',
    {
      Ciclosporin: ['Cyclosporine', 'Cyclosporin', 'Neoral', 'Sandimmun', 'Sandimmune', 'Gengraf'],
      Tacrolimus: ['Prograf', 'Advagraf', 'Adoport', 'Envarsus'],
    },
  ),
  ...defineMedicines(
    'biologic',
    'An antibody that blocks TNF, a protein that drives inflammation. Given by drip or injection.',
    {
      Infliximab: [
        'Remicade',
        'Remsima',
        'Inflectra',
        'Flixabi',
        'Zessly',
        'Renflexis',
        'Avsola',
        'Zymfentra',
      ],
      Adalimumab: [
        'Humira',
        'Amgevita',
        'Amjevita',
        'Hyrimoz',
        'Imraldi',
        'Idacio',
        'Yuflyma',
        'Hadlima',
        'Cyltezo',
        'Hulio',
        'Exemptia',
        'Simlandi',
        'Yusimry',
        'Abrilada',
      ],
      Golimumab: ['Simponi'],
      Certolizumab: ['Cimzia'],
    },
  ),
  ...defineMedicines(
    'biologic',
    'An antibody that stops white blood cells from gathering in the gut wall.',
    {
      Vedolizumab: ['Entyvio'],
      Natalizumab: ['Tysabri'],
    },
  ),
  ...defineMedicines(
    'biologic',
    'An antibody that blocks interleukins, signals that keep inflammation going. Given by drip or injection.',
    {
      Ustekinumab: [
        'Stelara',
        'Wezlana',
        'Wezenla',
        'Pyzchiva',
        'Steqeyma',
        'Uzpruvo',
        'Yesintek',
        'Otulfi',
        'Selarsdi',
      ],
      Risankizumab: ['Skyrizi'],
      Mirikizumab: ['Omvoh'],
      Guselkumab: ['Tremfya'],
    },
  ),
  ...defineMedicines(
    'jakInhibitor',
    'A tablet that interrupts inflammation signals inside immune cells.',
    {
      Tofacitinib: ['Xeljanz'],
      Upadacitinib: ['Rinvoq'],
      Filgotinib: ['Jyseleca'],
    },
  ),
  ...defineMedicines(
    's1pModulator',
    'Keeps some white blood cells in the lymph nodes, away from the bowel.',
    {
      Ozanimod: ['Zeposia'],
      Etrasimod: ['Velsipity'],
    },
  ),
  ...defineMedicines(
    'antibiotic',
    'An antibiotic. In IBD, antibiotics treat problems such as abscesses, gut infections and pouchitis.',
    {
      Metronidazole: ['Flagyl', 'Metrogyl'],
      Tinidazole: ['Tindamax', 'Fasigyn'],
      Ciprofloxacin: ['Cipro', 'Ciproxin', 'Ciplox'],
      Rifaximin: ['Xifaxan', 'Targaxan'],
      Vancomycin: ['Vancocin'],
    },
  ),
  ...defineMedicines(
    'symptomRelief',
    'Slows the bowel to ease diarrhoea. It does not treat inflammation and can be unsafe in a flare.',
    {
      Loperamide: ['Imodium'],
    },
  ),
  ...defineMedicines(
    'symptomRelief',
    'Binds bile acids, which can cause watery diarrhoea after small-bowel disease or surgery.',
    {
      Colestyramine: ['Cholestyramine', 'Questran'],
      Colesevelam: ['Cholestagel', 'Welchol'],
    },
  ),
  ...defineMedicines(
    'symptomRelief',
    'Relaxes the muscle of the gut to ease cramps. It does not treat inflammation.',
    {
      Hyoscine: ['Buscopan'],
      Mebeverine: ['Colofac'],
      Dicycloverine: ['Dicyclomine', 'Bentyl'],
    },
  ),
  ...defineMedicines('symptomRelief', 'Eases pain and fever.', {
    Paracetamol: ['Acetaminophen', 'Tylenol', 'Panadol'],
  }),
  ...defineMedicines('symptomRelief', 'Reduces stomach acid.', {
    Omeprazole: ['Losec', 'Prilosec'],
    Lansoprazole: ['Prevacid', 'Zoton'],
  }),
  ...defineMedicines(
    'supplement',
    'Replaces a nutrient that often runs low with IBD or its treatment.',
    {
      Iron: [
        'Ferrous sulfate',
        'Ferrous fumarate',
        'Ferinject',
        'Injectafer',
        'Feraccru',
        'Monofer',
      ],
      'Vitamin B12': ['Hydroxocobalamin', 'Cyanocobalamin'],
      'Vitamin D': ['Colecalciferol', 'Cholecalciferol'],
      'Folic acid': ['Folate'],
      Calcium: ['Adcal', 'Calcichew'],
    },
  ),
];
