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
    sentence_name: C-reactive protein (CRP)
    specimen: serum_or_plasma
    loinc: 1988-5
    aliases: [C-reactive protein (CRP)]
    canonical_unit: mg/L
    other_units: [{unit: mg/dL, factor: 10}]
    direction: range

  - code: hs_crp
    name: High-sensitivity CRP
    sentence_name: High-sensitivity CRP
    specimen: serum_or_plasma
    loinc: 30522-7
    aliases: [High-sensitivity CRP]
    canonical_unit: mg/L
    other_units: [{unit: mg/dL, factor: 10}]
    direction: range

  - code: esr
    name: Erythrocyte sedimentation rate (ESR)
    sentence_name: Erythrocyte sedimentation rate (ESR)
    specimen: blood
    loinc: 30341-2
    aliases: [Erythrocyte sedimentation rate (ESR)]
    canonical_unit: mm/h
    direction: range
    source:
      title: Erythrocyte Sedimentation Rate (ESR)
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/erythrocyte-sedimentation-rate-esr/

  - code: rheumatoid_factor
    name: Rheumatoid factor
    sentence_name: Rheumatoid factor
    specimen: serum_or_plasma
    loinc: 11572-5
    aliases: [Rheumatoid factor]
    canonical_unit: IU/mL
    other_units: [{unit: kIU/L, factor: 1}]
    direction: range
    source:
      title: Rheumatoid Factor (RF) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/rheumatoid-factor-rf-test/
