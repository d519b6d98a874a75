code: inflammation
name: Inflammation
sentence_name: inflammation
source:
  title: C-Reactive Protein (CRP) Test
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/c-reactive-protein-crp-test/
biomarkers:
  - code: crp
    name: C-reactive protein (CRP)
    sentence_name: CRP
    specimen: serum_or_plasma
    loinc: 1988-5
    aliases: [C-reactive protein (CRP), CRP, C-Reactive Protein, "CRP, Quantitative",
      "C-Reactive Protein, Quantitative", "C-Reactive Protein, Quant", C-Reactive Protein Level]
    canonical_unit: mg/L
    other_units: [{unit: mg/dL, factor: 10}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 5}
    plausible_range: {low: 0, high: 700}
    qualitative_scheme: negative_expected

  - code: hs_crp
    name: High-sensitivity CRP
    sentence_name: high-sensitivity CRP
    specimen: serum_or_plasma
    loinc: 30522-7
    aliases: [High-sensitivity CRP, hs-CRP, hsCRP, CRP-hs, "CRP, High Sensitivity",
      High Sensitivity C-Reactive Protein, High Sensitive CRP, Highly Sensitive CRP,
      High Sensitive C-Reactive Protein, "C-Reactive Protein, High Sensitivity", hs C-Reactive Protein,
      C-Reactive Protein (hs), C-Reactive Protein (hs-CRP), "C-Reactive Protein, Cardiac", Cardiac CRP, Cardio CRP,
      Ultrasensitive CRP]
    canonical_unit: mg/L
    other_units: [{unit: mg/dL, factor: 10}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 3}
    plausible_range: {low: 0, high: 700}

  - code: esr
    name: Erythrocyte sedimentation rate (ESR)
    sentence_name: ESR
    specimen: blood
    loinc: 30341-2
    aliases: [Erythrocyte sedimentation rate (ESR), ESR, Erythrocyte Sedimentation Rate, Sedimentation Rate, Sed Rate,
      ESR (Westergren), "Sedimentation Rate, Westergren", Sed Rate by Modified Westergren, Erythrocyte Sed Rate]
    canonical_unit: mm/h
    direction: lower_better
    benign_flags: [low]
    female_range: {high: 20}
    male_range: {high: 15}
    plausible_range: {low: 0, high: 200}
    source:
      title: Erythrocyte Sedimentation Rate (ESR)
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/erythrocyte-sedimentation-rate-esr/

  - code: rheumatoid_factor
    name: Rheumatoid factor
    sentence_name: rheumatoid factor
    specimen: serum_or_plasma
    loinc: 11572-5
    aliases: [Rheumatoid factor, RF, RA Factor, Rheumatoid Factor (RF), Rheumatoid Factor (RA),
      Rheumatoid Arthritis Factor, RA Latex, "Rheumatoid Factor, Quantitative", RF Quantitative]
    canonical_unit: IU/mL
    other_units: [{unit: kIU/L, factor: 1}, {unit: U/mL, factor: 1}, {unit: kU/L, factor: 1}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 14}
    plausible_range: {low: 0, high: 15000}
    qualitative_scheme: negative_expected
    source:
      title: Rheumatoid Factor (RF) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/rheumatoid-factor-rf-test/
