code: stool
name: Stool tests
sentence_name: stool test
source:
  title: Fecal Occult Blood Test (FOBT)
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/fecal-occult-blood-test-fobt/
biomarkers:
  - code: faecal_occult_blood
    name: Faecal occult blood (FIT)
    sentence_name: Faecal occult blood (FIT)
    specimen: stool
    loinc: 29771-3
    aliases: [Faecal occult blood (FIT)]
    direction: range
