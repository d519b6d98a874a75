code: hepatitis_serology
name: Hepatitis screening
sentence_name: hepatitis screening
source:
  title: Hepatitis Testing
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/hepatitis-testing/
biomarkers:
  - code: hbsag
    name: Hepatitis B surface antigen
    sentence_name: Hepatitis B surface antigen
    specimen: serum_or_plasma
    loinc: 5195-3
    aliases: [Hepatitis B surface antigen]
    direction: range

  - code: anti_hbs
    name: Hepatitis B surface antibody
    sentence_name: Hepatitis B surface antibody
    specimen: serum_or_plasma
    loinc: 16935-9
    aliases: [Hepatitis B surface antibody]
    canonical_unit: IU/L
    other_units: [{unit: mIU/mL, factor: 1}]
    direction: range

  - code: anti_hbc_total
    name: Hepatitis B core antibody (total)
    sentence_name: Hepatitis B core antibody (total)
    specimen: serum_or_plasma
    loinc: 16933-4
    aliases: [Hepatitis B core antibody (total)]
    direction: range

  - code: hbeag
    name: Hepatitis B e antigen
    sentence_name: Hepatitis B e antigen
    specimen: serum_or_plasma
    loinc: 13954-3
    aliases: [Hepatitis B e antigen]
    direction: range

  - code: anti_hav_igg
    name: Hepatitis A IgG antibody
    sentence_name: Hepatitis A IgG antibody
    specimen: serum_or_plasma
    loinc: 32018-4
    aliases: [Hepatitis A IgG antibody]
    direction: range

  - code: anti_hav_total
    name: Hepatitis A antibody (total)
    sentence_name: Hepatitis A antibody (total)
    specimen: serum_or_plasma
    loinc: 20575-7
    aliases: [Hepatitis A antibody (total)]
    direction: range

  - code: anti_hcv
    name: Hepatitis C antibody
    sentence_name: Hepatitis C antibody
    specimen: serum_or_plasma
    loinc: 16128-1
    aliases: [Hepatitis C antibody]
    direction: range
