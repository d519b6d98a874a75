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
  explanation:
    measures: The stool blood test, or FIT, looks for traces of blood too small to see, as a screen for bowel conditions.
    high: A positive stool blood test often relates to piles or polyps and less often to cancer, so it needs a doctor's follow-up, usually with a colonoscopy.
    low: A negative stool blood test means no blood was found in this sample, and the test is repeated regularly because bleeding can come and go.
    influences: A period, bleeding piles or a small tear can make a stool blood test positive.
