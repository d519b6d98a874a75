code: lipids
name: Cholesterol and lipids
sentence_name: cholesterol
source:
  title: Cholesterol Levels
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/cholesterol-levels/
biomarkers:
  - code: total_cholesterol
    name: Total cholesterol
    sentence_name: Total cholesterol
    specimen: serum_or_plasma
    loinc: 14647-2
    aliases: [Total cholesterol]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.02586}]
    direction: range

  - code: ldl_cholesterol
    name: LDL cholesterol
    sentence_name: LDL cholesterol
    specimen: serum_or_plasma
    loinc: 22748-8
    aliases: [LDL cholesterol]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.02586}]
    direction: range

  - code: hdl_cholesterol
    name: HDL cholesterol
    sentence_name: HDL cholesterol
    specimen: serum_or_plasma
    loinc: 14646-4
    aliases: [HDL cholesterol]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.02586}]
    direction: range

  - code: non_hdl_cholesterol
    name: Non-HDL cholesterol
    sentence_name: Non-HDL cholesterol
    specimen: serum_or_plasma
    loinc: 70204-3
    aliases: [Non-HDL cholesterol]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.02586}]
    direction: range
    source:
      title: "Cholesterol Levels: What You Need to Know"
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/cholesterollevelswhatyouneedtoknow.html

  - code: vldl_cholesterol
    name: VLDL cholesterol
    sentence_name: VLDL cholesterol
    specimen: serum_or_plasma
    loinc: 25371-6
    aliases: [VLDL cholesterol]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.02586}]
    direction: range

  - code: triglycerides
    name: Triglycerides
    sentence_name: Triglycerides
    specimen: serum_or_plasma
    loinc: 14927-8
    aliases: [Triglycerides]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.01129}]
    direction: range
    source:
      title: Triglycerides Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/triglycerides-test/

  - code: cholesterol_hdl_ratio
    name: Total cholesterol/HDL ratio
    sentence_name: Total cholesterol/HDL ratio
    specimen: serum_or_plasma
    loinc: 32309-7
    aliases: [Total cholesterol/HDL ratio]
    canonical_unit: ratio
    direction: range

  - code: apolipoprotein_a1
    name: Apolipoprotein A1
    sentence_name: Apolipoprotein A1
    specimen: serum_or_plasma
    loinc: 1869-7
    aliases: [Apolipoprotein A1]
    canonical_unit: g/L
    other_units: [{unit: mg/dL, factor: 0.01}]
    direction: range

  - code: apolipoprotein_b
    name: Apolipoprotein B
    sentence_name: Apolipoprotein B
    specimen: serum_or_plasma
    loinc: 1884-6
    aliases: [Apolipoprotein B]
    canonical_unit: g/L
    other_units: [{unit: mg/dL, factor: 0.01}]
    direction: range
    source:
      title: Apolipoprotein B100
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/ency/article/003502.htm

  - code: apob_apoa1_ratio
    name: Apolipoprotein B/A1 ratio
    sentence_name: Apolipoprotein B/A1 ratio
    specimen: serum_or_plasma
    loinc: 1874-7
    aliases: [Apolipoprotein B/A1 ratio]
    canonical_unit: ratio
    direction: range

  - code: lipoprotein_a_molar
    name: Lipoprotein(a), molar
    sentence_name: Lipoprotein(a), molar
    specimen: serum_or_plasma
    loinc: 43583-4
    aliases: ["Lipoprotein(a), molar"]
    canonical_unit: nmol/L
    direction: range
    source:
      title: Lipoprotein (a) Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/lipoprotein-a-blood-test/

  - code: lipoprotein_a_mass
    name: Lipoprotein(a), mass
    sentence_name: Lipoprotein(a), mass
    specimen: serum_or_plasma
    loinc: 10835-7
    aliases: ["Lipoprotein(a), mass"]
    canonical_unit: mg/dL
    other_units: [{unit: mg/L, factor: 0.1}, {unit: g/L, factor: 100}]
    direction: range
    source:
      title: Lipoprotein (a) Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/lipoprotein-a-blood-test/
