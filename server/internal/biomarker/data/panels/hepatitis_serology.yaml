- code: hbsag
  name: Hepatitis B surface antigen
  sentence_name: hepatitis B surface antigen
  specimen: serum_or_plasma
  loinc: 5195-3
  aliases: [Hepatitis B surface antigen, HBsAg, HBs Ag, HBs Antigen, Hep Bs Antigen, Hep Bs Ag,
    Hepatitis Bs Antigen, Hepatitis Bs Ag, Hep B Surface Antigen, Hep B Surface Ag, Hep B sAg,
    Hepatitis B Surface Ag, Hepatitis B Surface Antigen (HBsAg), HBsAg Screen, "HBsAg, Qualitative",
    Hepatitis B Antigen, Australia Antigen, HBsAg II]
  assay_units: [S/CO, COI, index, IU/mL]
  direction: lower_better
  benign_flags: [low]
  qualitative_scheme: negative_expected
  explanation:
    measures: Hepatitis B surface antigen is a piece of the hepatitis B virus, so this test looks for the virus itself.
    high: A reactive hepatitis B surface antigen can mean a current infection and needs a doctor to confirm it. Hepatitis B can be monitored and treated.
    low: A non-reactive hepatitis B surface antigen means the virus was not detected, but it does not show whether you are immune.
    influences: Hepatitis B surface antigen can be briefly reactive just after a vaccine dose, and takes some weeks to appear after exposure.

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
  explanation:
    measures: Hepatitis B surface antibody shows whether you have built up protection against hepatitis B.
    high: A reactive hepatitis B surface antibody, or a level of 10 IU/L or more, generally means immunity from vaccination or a past infection.
    low: A low or non-reactive hepatitis B surface antibody means protection was not shown. It is not a sign of infection, and a doctor can advise on vaccination.
    influences: Hepatitis B surface antibody fades over the years after vaccination, even though immune memory often remains.

- code: anti_hbc_total
  name: Hepatitis B core antibody (total)
  sentence_name: hepatitis B core antibody
  specimen: serum_or_plasma
  loinc: 16933-4
  aliases: [Hepatitis B core antibody (total), Anti-HBc, Anti-HBc Total, Total Anti-HBc, HBcAb, HBc Ab,
    HBc Antibody, Hepatitis B Core Antibody, Hepatitis B Core Ab, "Hepatitis B Core Ab, Total",
    Hepatitis B Core Total Antibody, Hep B Core Antibody, Hep B Core Ab, "Hep B Core Ab, Total"]
  assay_units: [S/CO, COI, index]
  direction: range
  qualitative_scheme: negative_expected
  explanation:
    measures: Hepatitis B core antibody shows whether your body has ever met the hepatitis B virus itself.
    high: A reactive hepatitis B core antibody can reflect a past or a current infection, which a doctor tells apart using the other hepatitis B tests.
    low: A non-reactive hepatitis B core antibody means no sign of earlier contact with the virus was found.
    influences: Vaccination does not produce hepatitis B core antibody, but after an infection it usually stays for life.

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
  explanation:
    measures: Hepatitis B e antigen is a viral protein that shows how actively hepatitis B is multiplying in someone who carries it.
    high: A reactive hepatitis B e antigen usually means the virus is active and easier to pass on, which calls for a doctor's follow-up.
    low: A non-reactive hepatitis B e antigen is expected without hepatitis B, and in carriers often goes with a quieter phase.
    influences: Some strains of the virus make no hepatitis B e antigen, and antiviral treatment can clear it.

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
  explanation:
    measures: Hepatitis A IgG is the long-lasting antibody against a liver virus that spreads through food and water.
    high: A reactive hepatitis A IgG generally means you are protected, through vaccination or an infection in the past.
    low: A non-reactive hepatitis A IgG means no immunity was found, which is common in younger adults, and a vaccine is available.
    influences: Hepatitis A IgG takes a few weeks to appear after vaccination.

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
  explanation:
    measures: Total hepatitis A antibody detects both recent and long-standing antibodies to the hepatitis A virus.
    high: A reactive total hepatitis A antibody in someone who feels well usually means immunity, and a separate IgM test checks for recent infection.
    low: A non-reactive total hepatitis A antibody suggests you have not had the infection or the vaccine.
    influences: Total hepatitis A antibody usually stays reactive for life after an infection in childhood.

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
  explanation:
    measures: Hepatitis C antibody shows whether you have ever been exposed to the hepatitis C virus.
    high: A reactive hepatitis C antibody needs a second test from a doctor to see whether the virus is still there. Hepatitis C can usually be cured.
    low: A non-reactive hepatitis C antibody means no sign of exposure was found.
    influences: Hepatitis C antibody can take two to three months or more to appear, and remains after the virus has gone.
