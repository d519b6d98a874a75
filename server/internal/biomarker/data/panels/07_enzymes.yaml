code: enzymes
name: Enzymes
sentence_name: enzyme
source:
  title: How to Understand Your Lab Results
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/how-to-understand-your-lab-results/
biomarkers:
  - code: ldh
    name: Lactate dehydrogenase (LDH)
    sentence_name: Lactate dehydrogenase (LDH)
    specimen: serum_or_plasma
    loinc: 14804-9
    aliases: [Lactate dehydrogenase (LDH)]
    canonical_unit: U/L
    other_units: [{unit: IU/L, factor: 1}, {unit: ukat/L, factor: 60}]
    direction: range
    source:
      title: Lactate Dehydrogenase (LDH) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/lactate-dehydrogenase-ldh-test/

  - code: amylase
    name: Amylase
    sentence_name: Amylase
    specimen: serum_or_plasma
    loinc: 1798-8
    aliases: [Amylase]
    canonical_unit: U/L
    other_units: [{unit: IU/L, factor: 1}, {unit: ukat/L, factor: 60}]
    direction: range
    source:
      title: Amylase Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/amylase-test/

  - code: lipase
    name: Lipase
    sentence_name: Lipase
    specimen: serum_or_plasma
    loinc: 3040-3
    aliases: [Lipase]
    canonical_unit: U/L
    other_units: [{unit: IU/L, factor: 1}, {unit: ukat/L, factor: 60}]
    direction: range
    source:
      title: Lipase Tests
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/lipase-tests/

  - code: creatine_kinase
    name: Creatine kinase (CK)
    sentence_name: Creatine kinase (CK)
    specimen: serum_or_plasma
    loinc: 2157-6
    aliases: [Creatine kinase (CK)]
    canonical_unit: U/L
    other_units: [{unit: IU/L, factor: 1}, {unit: ukat/L, factor: 60}]
    direction: range
    source:
      title: Creatine Kinase
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/creatine-kinase/
