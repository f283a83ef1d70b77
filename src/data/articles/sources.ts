export const SOURCES = {
  reproductiveHealth: "Crohn's & Colitis UK, Reproductive health and fertility (2023)",
  pregnancyAndBirth: "Crohn's & Colitis UK, Pregnancy and birth (2025)",
  bones: "Crohn's & Colitis UK, Bones (2023)",
  incontinence: "Crohn's & Colitis UK, information on bowel incontinence and urgency (2023)",
  fistulas: "Crohn's & Colitis UK, information on fistulas (2021)",
  womenFactSheet: "Crohn's & Colitis Foundation, Women & IBD",
  eccoReproduction: 'ECCO, Guidelines on Sexuality, Fertility, Pregnancy, and Lactation (2023)',
  nhsPregnancy: 'NHS (what0-18.nhs.uk), information on IBD in pregnancy',
  bsgOsteoporosis:
    'British Society of Gastroenterology, Guidelines for osteoporosis in IBD and coeliac disease (2007)',
  nicePelvicFloor: 'NICE, guideline NG210 on pelvic floor dysfunction',
  nhsExercises: 'Newcastle Hospitals (NHS), Bowel incontinence exercises',
  psychology:
    'Taft and others, Psychological Considerations and Interventions in IBD Patient Care (2017)',
  pouchFunction:
    'Lan and others, Fecal Incontinence and Defecatory Disorders in Patients With Ileal Pouch–Anal Anastomosis (2023)',
  perianalCare:
    "Bolshinsky and Church, Management of Complex Anorectal and Perianal Crohn's Disease",
};
