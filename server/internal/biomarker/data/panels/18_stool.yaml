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
    sentence_name: stool blood test
    specimen: stool
    loinc: 29771-3
    aliases: [Faecal occult blood (FIT), Faecal Occult Blood, Fecal Occult Blood, Faecal Occult Blood Test,
      Fecal Occult Blood Test, Stool Occult Blood, Stool Occult Blood Test, "Occult Blood, Stool",
      "Occult Blood, Faecal", "Occult Blood, Fecal", Occult Blood, Stool OB, FOB, FOBT, iFOBT, iFOB, FIT,
      Faecal Immunochemical Test, Fecal Immunochemical Test, Faecal Haemoglobin, Fecal Globin]
    assay_units: [ng/mL, ug/g]
    direction: lower_better
    benign_flags: [low]
    qualitative_scheme: negative_expected
