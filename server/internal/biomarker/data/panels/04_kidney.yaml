code: kidney
name: Kidney function
sentence_name: kidney
source:
  title: How to Understand Your Lab Results
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/how-to-understand-your-lab-results/
biomarkers:
  - code: creatinine
    name: Creatinine
    sentence_name: creatinine
    specimen: serum_or_plasma
    loinc: 14682-9
    aliases: [Creatinine, Creat, Crea, Cr, SCr, Creatinine Level, Creatinine (Enzymatic), Creatinine (Jaffe)]
    canonical_unit: umol/L
    other_units: [{unit: mg/dL, factor: 88.4}, {unit: mmol/L, factor: 1000}]
    direction: range
    female_range: {low: 45, high: 90}
    male_range: {low: 60, high: 110}
    plausible_range: {low: 8, high: 3000}
    critical_limits: {high: 530}
    source:
      title: Creatinine Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/creatinine-test/

  - code: egfr
    name: eGFR
    sentence_name: eGFR
    specimen: serum_or_plasma
    loinc: 69405-9
    aliases: [eGFR, GFR, e-GFR, Estimated GFR, Est. GFR, "GFR, Estimated", GFR Calculated, Calculated GFR,
      Glomerular Filtration Rate, Estimated Glomerular Filtration Rate, Est. Glomerular Filtration Rate,
      "Glomerular Filtration Rate, Estimated", eGFR (CKD-EPI), eGFR (CKD-EPI 2021), eGFR (CKD-EPI 2009), CKD-EPI eGFR,
      eGFR (MDRD), eGFRcr, eGFRcreat, eGFR (Creatinine), eGFR Non-African American, eGFR Non-Afr. American,
      eGFR If NonAfricn Am]
    canonical_unit: mL/min/1.73m2
    other_units: [{unit: mL/s/1.73m2, factor: 60}]
    direction: higher_better
    benign_flags: [high]
    default_range: {low: 60}
    plausible_range: {low: 1, high: 220}
    source:
      title: eGFR and GFR Tests
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/estimated-glomerular-filtration-rate-egfr-and-gfr-tests/

  - code: urea
    name: Urea
    sentence_name: urea
    specimen: serum_or_plasma
    loinc: 22664-7
    aliases: [Urea, Blood Urea, Urea Level]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.1665}]
    direction: range
    default_range: {low: 2.5, high: 7.8}
    plausible_range: {low: 0.2, high: 120}
    source:
      title: BUN (Blood Urea Nitrogen)
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/bun-blood-urea-nitrogen/

  - code: urea_nitrogen
    name: Blood urea nitrogen (BUN)
    sentence_name: blood urea nitrogen
    specimen: serum_or_plasma
    loinc: 14937-7
    aliases: [Blood urea nitrogen (BUN), BUN, Blood Urea Nitrogen, Urea Nitrogen, Urea Nitrogen (BUN), Urea N]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.357}]
    direction: range
    default_range: {low: 2.1, high: 7.2}
    plausible_range: {low: 0.2, high: 120}
    source:
      title: BUN (Blood Urea Nitrogen)
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/bun-blood-urea-nitrogen/

  - code: uric_acid
    name: Uric acid
    sentence_name: uric acid
    specimen: serum_or_plasma
    loinc: 14933-6
    aliases: [Uric acid, Urate, Urate Level, Uric Acid (Urate), Uric Acid Level]
    canonical_unit: umol/L
    other_units: [{unit: mg/dL, factor: 59.48}, {unit: mmol/L, factor: 1000}]
    direction: lower_better
    benign_flags: [low]
    female_range: {low: 140, high: 360}
    male_range: {low: 200, high: 420}
    plausible_range: {low: 10, high: 2000}
    source:
      title: Uric Acid Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/uric-acid-test/

  - code: cystatin_c
    name: Cystatin C
    sentence_name: cystatin C
    specimen: serum_or_plasma
    loinc: 33863-2
    aliases: [Cystatin C, Cystatin, Cys C, CysC]
    canonical_unit: mg/L
    other_units: [{unit: mg/dL, factor: 10}]
    direction: lower_better
    benign_flags: [low]
    default_range: {low: 0.6, high: 1.1}
    plausible_range: {low: 0.1, high: 12}
    source:
      title: eGFR and GFR Tests
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/estimated-glomerular-filtration-rate-egfr-and-gfr-tests/

  - code: bun_creatinine_ratio
    name: BUN/creatinine ratio
    sentence_name: BUN/creatinine ratio
    specimen: serum_or_plasma
    loinc: 3097-3
    aliases: [BUN/creatinine ratio, BUN/Creatinine, BUN/Creat Ratio, BUN/Creat, BUN/Cr, BUN/Cr Ratio,
      BUN/Sr. Creatinine Ratio, BUN to Creatinine Ratio, Urea Nitrogen/Creatinine Ratio, Urea Nitrogen/Creatinine]
    canonical_unit: ratio
    direction: range
    default_range: {low: 9, high: 23}
    plausible_range: {low: 1, high: 150}
    source:
      title: BUN (Blood Urea Nitrogen)
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/bun-blood-urea-nitrogen/

  - code: urine_albumin
    name: Urine albumin (microalbumin)
    sentence_name: urine albumin
    specimen: urine
    loinc: 14957-5
    aliases: [Urine albumin (microalbumin), Urine Albumin, "Albumin, Urine", Urinary Albumin, Albumin, Microalbumin,
      Micro Albumin, Urine Microalbumin, Urinary Microalbumin, "Microalbumin, Urine", "Microalbumin, Random Urine",
      "Albumin, Random Urine", Spot Urine Albumin, U. Albumin, U. Microalbumin, MALB]
    canonical_unit: mg/L
    other_units: [{unit: ug/mL, factor: 1}, {unit: mg/dL, factor: 10}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 20}
    plausible_range: {low: 0, high: 30000}
    source:
      title: Microalbumin Creatinine Ratio
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/microalbumin-creatinine-ratio/

  - code: urine_creatinine
    name: Urine creatinine
    sentence_name: urine creatinine
    specimen: urine
    loinc: 14683-7
    aliases: [Urine creatinine, "Creatinine, Urine", Urinary Creatinine, Creatinine, "Creatinine, Random Urine",
      "Creatinine, Spot Urine", Spot Urine Creatinine, Random Urine Creatinine, U. Creatinine, Urine Creat]
    canonical_unit: mmol/L
    other_units: [{unit: umol/L, factor: 0.001}, {unit: mg/dL, factor: 0.0884}, {unit: g/L, factor: 8.84}]
    direction: range
    benign_flags: [low, high]
    plausible_range: {low: 0.1, high: 80}
    source:
      title: Creatinine Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/creatinine-test/

  - code: urine_albumin_creatinine_ratio
    name: Urine albumin/creatinine ratio
    sentence_name: urine albumin/creatinine ratio
    specimen: urine
    loinc: 32294-1
    aliases: [Urine albumin/creatinine ratio, ACR, UACR, Urine ACR, Albumin/Creatinine Ratio, Albumin/Creatinine,
      Albumin to Creatinine Ratio, "Albumin/Creatinine Ratio, Urine", "Albumin/Creatinine Ratio, Random Urine",
      Urinary Albumin/Creatinine Ratio, Urine Albumin/Creatinine, Alb/Creat Ratio, Alb/Cre Ratio, Alb/Cr Ratio,
      Albumin/Creat Ratio, Urine Alb/Creat Ratio, Microalbumin/Creatinine Ratio, Microalbumin/Creatinine,
      Microalbumin/Creat Ratio, Microalb/Creat Ratio, Urine Microalbumin/Creatinine Ratio]
    canonical_unit: mg/mmol
    other_units: [{unit: g/mol, factor: 1}, {unit: mg/g, factor: 0.1131}, {unit: ug/mg, factor: 0.1131}]
    direction: lower_better
    benign_flags: [low]
    female_range: {high: 3.5}
    male_range: {high: 2.5}
    plausible_range: {low: 0, high: 3000}
    source:
      title: Microalbumin Creatinine Ratio
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/microalbumin-creatinine-ratio/
