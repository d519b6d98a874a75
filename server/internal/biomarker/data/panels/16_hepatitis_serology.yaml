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
    sentence_name: hepatitis B surface antigen
    specimen: serum_or_plasma
    loinc: 5195-3
    aliases: [Hepatitis B surface antigen, HBsAg, HBs Ag, HBs Antigen, Hep Bs Antigen, Hep Bs Ag,
      Hepatitis Bs Antigen, Hepatitis Bs Ag, Hep B Surface Antigen, Hep B Surface Ag, Hep B sAg,
      Hepatitis B Surface Ag, Hepatitis B Surface Antigen (HBsAg), HBsAg Screen, "HBsAg, Qualitative",
      Hepatitis B Antigen, Australia Antigen]
    assay_units: [S/CO, COI, index, IU/mL]
    direction: lower_better
    benign_flags: [low]
    qualitative_scheme: negative_expected

  - code: anti_hbs
    name: Hepatitis B surface antibody
    sentence_name: hepatitis B surface antibody
    specimen: serum_or_plasma
    loinc: 16935-9
    aliases: [Hepatitis B surface antibody, Anti-HBs, HBsAb, HBs Ab, HBs Antibody, Anti-HBs Antibody, Anti-HBs Titre,
      "Anti-HBs, Quantitative", Hep Bs Antibody, Hep Bs Ab, Hepatitis Bs Antibody, Hepatitis Bs Ab,
      Hep B Surface Antibody, Hep B Surface Ab, Hep B sAb, Hepatitis B Surface Ab,
      Hepatitis B Surface Antibody (Anti-HBs), Hepatitis B Antibody]
    canonical_unit: IU/L
    other_units: [{unit: mIU/mL, factor: 1}, {unit: U/L, factor: 1}]
    direction: higher_better
    benign_flags: [high]
    default_range: {low: 10}
    plausible_range: {low: 0, high: 1000000}
    qualitative_scheme: positive_expected

  - code: anti_hbc_total
    name: Hepatitis B core antibody (total)
    sentence_name: hepatitis B core antibody
    specimen: serum_or_plasma
    loinc: 16933-4
    aliases: [Hepatitis B core antibody (total), Anti-HBc, Anti-HBc Total, Total Anti-HBc, HBcAb, HBc Ab,
      HBc Antibody, Hepatitis B Core Antibody, Hepatitis B Core Ab, "Hepatitis B Core Ab, Total",
      Hepatitis B Core Total Antibody, Hep B Core Antibody, Hep B Core Ab, "Hep B Core Ab, Total"]
    direction: lower_better
    benign_flags: [low]
    qualitative_scheme: negative_expected

  - code: hbeag
    name: Hepatitis B e antigen
    sentence_name: hepatitis B e antigen
    specimen: serum_or_plasma
    loinc: 13954-3
    aliases: [Hepatitis B e antigen, HBeAg, HBe Ag, HBe Antigen, Hepatitis Be Antigen, Hepatitis Be Ag,
      Hep Be Antigen, Hep Be Ag, Hep B e Antigen, Hepatitis B Envelope Antigen]
    assay_units: [S/CO, COI, index]
    direction: lower_better
    benign_flags: [low]
    qualitative_scheme: negative_expected

  - code: anti_hav_igg
    name: Hepatitis A IgG antibody
    sentence_name: hepatitis A IgG antibody
    specimen: serum_or_plasma
    loinc: 32018-4
    aliases: [Hepatitis A IgG antibody, Anti-HAV IgG, HAV IgG, HAV Ab IgG, HAV IgG Antibody, Hepatitis A IgG,
      Hep A IgG, Hep A IgG Antibody, Hepatitis A Antibody IgG, "Hepatitis A Ab, IgG", Hepatitis A Virus IgG]
    assay_units: [S/CO, COI, index]
    direction: range
    benign_flags: [low, high]
    qualitative_scheme: either_expected

  - code: anti_hav_total
    name: Hepatitis A antibody (total)
    sentence_name: hepatitis A antibody
    specimen: serum_or_plasma
    loinc: 20575-7
    aliases: [Hepatitis A antibody (total), Anti-HAV, Anti-HAV Total, Total Anti-HAV, HAV Total, HAV Ab, HAV Antibody,
      HAV Total Antibody, Hepatitis A Antibody, Hepatitis A Total Antibody, "Hepatitis A Ab, Total", Hep A Antibody,
      Hep A Ab, "Hep A Ab, Total"]
    assay_units: [IU/L, mIU/mL, S/CO, COI, index]
    direction: range
    benign_flags: [low, high]
    qualitative_scheme: either_expected

  - code: anti_hcv
    name: Hepatitis C antibody
    sentence_name: hepatitis C antibody
    specimen: serum_or_plasma
    loinc: 16128-1
    aliases: [Hepatitis C antibody, Anti-HCV, HCV Ab, HCV Antibody, HCV Antibodies, Anti-HCV Antibody, HCV IgG,
      Hep C Antibody, Hep C Ab, Hep C Virus Ab, Hepatitis C Ab, Hepatitis C Antibodies, Hepatitis C Virus Antibody,
      Hepatitis C Antibody (Anti-HCV)]
    assay_units: [S/CO, COI, index]
    direction: lower_better
    benign_flags: [low]
    qualitative_scheme: negative_expected
