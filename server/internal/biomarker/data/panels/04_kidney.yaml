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
    sentence_name: Creatinine
    specimen: serum_or_plasma
    loinc: 14682-9
    aliases: [Creatinine]
    canonical_unit: umol/L
    other_units: [{unit: mg/dL, factor: 88.4}, {unit: mmol/L, factor: 1000}]
    direction: range
    source:
      title: Creatinine Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/creatinine-test/

  - code: egfr
    name: eGFR
    sentence_name: eGFR
    specimen: serum_or_plasma
    loinc: 69405-9
    aliases: [eGFR]
    canonical_unit: mL/min/1.73m2
    other_units: [{unit: mL/s/1.73m2, factor: 60}]
    direction: range
    source:
      title: eGFR and GFR Tests
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/estimated-glomerular-filtration-rate-egfr-and-gfr-tests/

  - code: urea
    name: Urea
    sentence_name: Urea
    specimen: serum_or_plasma
    loinc: 22664-7
    aliases: [Urea]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.1665}]
    direction: range
    source:
      title: BUN (Blood Urea Nitrogen)
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/bun-blood-urea-nitrogen/

  - code: urea_nitrogen
    name: Blood urea nitrogen (BUN)
    sentence_name: Blood urea nitrogen (BUN)
    specimen: serum_or_plasma
    loinc: 14937-7
    aliases: [Blood urea nitrogen (BUN)]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.357}]
    direction: range
    source:
      title: BUN (Blood Urea Nitrogen)
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/bun-blood-urea-nitrogen/

  - code: uric_acid
    name: Uric acid
    sentence_name: Uric acid
    specimen: serum_or_plasma
    loinc: 14933-6
    aliases: [Uric acid]
    canonical_unit: umol/L
    other_units: [{unit: mg/dL, factor: 59.48}, {unit: mmol/L, factor: 1000}]
    direction: range
    source:
      title: Uric Acid Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/uric-acid-test/

  - code: cystatin_c
    name: Cystatin C
    sentence_name: Cystatin C
    specimen: serum_or_plasma
    loinc: 33863-2
    aliases: [Cystatin C]
    canonical_unit: mg/L
    other_units: [{unit: mg/dL, factor: 10}]
    direction: range
    source:
      title: eGFR and GFR Tests
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/estimated-glomerular-filtration-rate-egfr-and-gfr-tests/

  - code: urine_albumin
    name: Urine albumin (microalbumin)
    sentence_name: Urine albumin (microalbumin)
    specimen: urine
    loinc: 14957-5
    aliases: [Urine albumin (microalbumin)]
    canonical_unit: mg/L
    other_units: [{unit: ug/mL, factor: 1}, {unit: mg/dL, factor: 10}]
    direction: range
    source:
      title: Microalbumin Creatinine Ratio
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/microalbumin-creatinine-ratio/

  - code: urine_creatinine
    name: Urine creatinine
    sentence_name: Urine creatinine
    specimen: urine
    loinc: 14683-7
    aliases: [Urine creatinine]
    canonical_unit: mmol/L
    other_units: [{unit: umol/L, factor: 0.001}, {unit: mg/dL, factor: 0.0884}, {unit: g/L, factor: 8.84}]
    direction: range
    source:
      title: Creatinine Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/creatinine-test/

  - code: urine_albumin_creatinine_ratio
    name: Urine albumin/creatinine ratio
    sentence_name: Urine albumin/creatinine ratio
    specimen: urine
    loinc: 32294-1
    aliases: [Urine albumin/creatinine ratio]
    canonical_unit: mg/mmol
    other_units: [{unit: g/mol, factor: 1}, {unit: mg/g, factor: 0.1131}, {unit: ug/mg, factor: 0.1131}]
    direction: range
    source:
      title: Microalbumin Creatinine Ratio
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/microalbumin-creatinine-ratio/
