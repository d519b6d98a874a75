- code: ldh
  name: Lactate dehydrogenase (LDH)
  sentence_name: LDH
  specimen: serum_or_plasma
  loinc: 14804-9
  aliases: [Lactate dehydrogenase (LDH), LDH, LD, Lactate Dehydrogenase, Lactic Dehydrogenase,
    Lactic Acid Dehydrogenase, "LDH, Total"]
  canonical_unit: U/L
  other_units: [{unit: IU/L, factor: 1}, {unit: ukat/L, factor: 60}]
  direction: range
  benign_flags: [low]
  default_range: {low: 120, high: 250}
  plausible_range: {low: 10, high: 30000}
  source:
    title: Lactate Dehydrogenase (LDH) Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/lactate-dehydrogenase-ldh-test/
  explanation:
    measures: LDH is an enzyme present in nearly every tissue, released whenever cells are worn or damaged.
    high: High LDH does not point to one place, and can relate to muscle strain, infection, the liver or red cell breakdown.
    low: Low LDH is rarely meaningful, and can follow large doses of vitamin C.
    influences: LDH often reads high simply because red cells broke during the blood draw.

- code: amylase
  name: Amylase
  sentence_name: amylase
  specimen: serum_or_plasma
  loinc: 1798-8
  aliases: [Amylase, "Amylase, Total", Total Amylase, Alpha Amylase, Amylase Level]
  canonical_unit: U/L
  other_units: [{unit: IU/L, factor: 1}, {unit: ukat/L, factor: 60}]
  direction: range
  default_range: {low: 28, high: 110}
  plausible_range: {low: 1, high: 20000}
  source:
    title: Amylase Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/amylase-test/
  explanation:
    measures: Amylase is an enzyme from your pancreas and salivary glands that digests starch.
    high: High amylase can relate to irritation of the pancreas or salivary glands, or to slower clearance by the kidneys.
    low: Low amylase is often of no consequence, but can relate to a pancreas that makes fewer enzymes.
    influences: Alcohol and some medicines raise amylase, and some healthy people carry a form that lingers in the blood.

- code: lipase
  name: Lipase
  sentence_name: lipase
  specimen: serum_or_plasma
  loinc: 3040-3
  aliases: [Lipase, Lipase Level, Pancreatic Lipase]
  canonical_unit: U/L
  other_units: [{unit: IU/L, factor: 1}, {unit: ukat/L, factor: 60}]
  direction: range
  benign_flags: [low]
  default_range: {low: 13, high: 60}
  plausible_range: {low: 1, high: 40000}
  source:
    title: Lipase Tests
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/lipase-tests/
  explanation:
    measures: Lipase is an enzyme from your pancreas that digests fat.
    high: High lipase can relate to an inflamed pancreas or gallstones, especially at several times the upper limit and with tummy pain.
    low: Low lipase is usually unimportant unless there are long-standing digestive problems.
    influences: Reduced kidney function and some diabetes or weight-loss medicines can raise lipase mildly.

- code: creatine_kinase
  name: Creatine kinase (CK)
  sentence_name: creatine kinase
  specimen: serum_or_plasma
  loinc: 2157-6
  aliases: [Creatine kinase (CK), CK, CPK, Creatine Kinase, Creatine Phosphokinase, "Creatine Kinase, Total",
    Total Creatine Kinase, "CK, Total", Total CK, "CPK, Total", Creatinine Kinase]
  canonical_unit: U/L
  other_units: [{unit: IU/L, factor: 1}, {unit: ukat/L, factor: 60}]
  direction: range
  benign_flags: [low]
  female_range: {low: 25, high: 200}
  male_range: {low: 40, high: 320}
  plausible_range: {low: 3, high: 300000}
  source:
    title: Creatine Kinase
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/creatine-kinase/
  explanation:
    measures: Creatine kinase is an enzyme that muscles release when they are worked hard or injured.
    high: High creatine kinase most often follows exercise, and can also relate to muscle injury, statins or an underactive thyroid.
    low: Low creatine kinase usually reflects a smaller muscle mass or a quiet few days.
    influences: Creatine kinase can stay raised for up to a week after a tough workout, a fall or an injection into muscle.
