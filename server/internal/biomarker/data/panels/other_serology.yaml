- code: hiv_ag_ab
  name: HIV antigen/antibody screen
  sentence_name: HIV screen
  specimen: serum_or_plasma
  loinc: 56888-1
  aliases: [HIV antigen/antibody screen, HIV, HIV Screen, HIV Screening, HIV Ag/Ab, HIV Ab/Ag, HIV Ag/Ab Combo,
    HIV Ag/Ab Screen, HIV Combo, HIV Antigen/Antibody, HIV Antibody, HIV Ab, Anti-HIV, Anti-HIV 1/2, HIV 1/2,
    HIV I & II, HIV I & II Antibody, HIV 1/2 Antibody, HIV 1/2 Antibodies, HIV 1 and 2 Antibodies, HIV 1/2 Ag/Ab,
    HIV 1/2 Ag/Ab Combo, HIV 1/2 Antigen/Antibody, "HIV Ag/Ab, 4th Generation", HIV Ab/p24 Ag Screen,
    HIV Ag/Ab 4th Generation]
  assay_units: [S/CO, COI, index]
  direction: lower_better
  benign_flags: [low]
  qualitative_scheme: negative_expected
  is_sensitive: true
  source:
    title: HIV Screening Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/hiv-screening-test/
  explanation:
    measures: The HIV screen looks for both a part of the virus and the antibodies that the body makes against it.
    high: A reactive HIV screen is not a diagnosis, as false alarms happen. See a doctor soon for a confirming test, and know that treatment is very effective.
    low: A non-reactive HIV screen means no sign of the virus was found in this sample.
    influences: An HIV screen can miss an exposure in the previous six weeks or so, and preventive HIV medicines can lengthen that window.

- code: syphilis_antibody
  name: Syphilis (Treponema pallidum) antibody
  sentence_name: syphilis antibody
  specimen: serum_or_plasma
  loinc: 22587-0
  aliases: [Syphilis (Treponema pallidum) antibody, Syphilis, Syphilis Antibody, Syphilis Ab, Syphilis Screen,
    Syphilis Serology, Syphilis TP, Syphilis TP Ab, Syphilis TP Antibody, Syphilis IgG, Syphilis Total Antibody,
    Syphilis EIA, Treponema pallidum Antibody, Treponema pallidum Antibodies, Treponema pallidum Ab,
    T. pallidum Antibody, T. pallidum Ab, Treponemal Antibody, Anti-TP, TP Antibody, TPHA, TPPA]
  assay_units: [S/CO, COI, index, titre]
  direction: lower_better
  benign_flags: [low]
  qualitative_scheme: negative_expected
  is_sensitive: true
  source:
    title: Syphilis
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/syphilis.html
  explanation:
    measures: The syphilis antibody test shows whether your body has ever responded to the bacterium that causes syphilis.
    high: A reactive syphilis antibody can reflect a current infection, one treated long ago or a false alarm, so a doctor needs to confirm it. Syphilis is curable.
    low: A non-reactive syphilis antibody means no sign of past or present infection was found.
    influences: Syphilis antibody takes a few weeks to develop and usually stays reactive even after successful treatment.

- code: syphilis_rpr
  name: Syphilis screen (RPR or VDRL)
  sentence_name: syphilis RPR or VDRL screen
  specimen: serum_or_plasma
  loinc: 22461-8
  aliases: [Syphilis screen (RPR or VDRL), RPR, VDRL, RPR/VDRL, VDRL/RPR, Rapid Plasma Reagin, RPR Screen,
    RPR Titre, RPR Titer, VDRL Test, Syphilis RPR, Syphilis VDRL, VD (RPR)]
  assay_units: [titre]
  direction: lower_better
  benign_flags: [low]
  qualitative_scheme: negative_expected
  is_sensitive: true
  source:
    title: Syphilis
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/syphilis.html
  explanation:
    measures: The RPR or VDRL test looks for antibodies that tend to rise while a syphilis infection is active.
    high: A reactive RPR or VDRL needs a more specific test from a doctor, because things other than syphilis can trigger it.
    low: A non-reactive RPR or VDRL is the usual result, although it can miss a very early or very old infection.
    influences: Pregnancy, autoimmune conditions and a recent viral illness can make an RPR or VDRL falsely reactive.

- code: h_pylori_igg
  name: Helicobacter pylori IgG antibody
  sentence_name: H. pylori antibody
  specimen: serum_or_plasma
  loinc: 17859-0
  aliases: [Helicobacter pylori IgG antibody, H. pylori IgG, H. pylori Antibody, H. pylori Ab,
    H. pylori IgG Antibody, "H. pylori Ab, IgG", H. pylori Serology, Anti-H. pylori IgG, Helicobacter pylori IgG,
    Helicobacter pylori Antibody, Helicobacter pylori Ab, "Helicobacter pylori Antibody, IgG",
    Helicobacter pylori Serology]
  assay_units: [U/mL, AU/mL, index, S/CO, COI]
  direction: lower_better
  benign_flags: [low]
  qualitative_scheme: negative_expected
  source:
    title: Helicobacter pylori (H. pylori) Tests
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/helicobacter-pylori-h-pylori-tests/
  explanation:
    measures: The H. pylori antibody test shows whether you have met a common stomach bacterium that is linked with ulcers.
    high: A positive H. pylori antibody can reflect a past or current infection, and a doctor can use a breath or stool test to tell which.
    low: A negative H. pylori antibody means no sign of contact with this bacterium was found.
    influences: H. pylori antibody can stay positive for years after the bacterium has been cleared.

- code: rubella_igg
  name: Rubella IgG antibody
  sentence_name: rubella antibody
  specimen: serum_or_plasma
  loinc: 8014-3
  aliases: [Rubella IgG antibody, Rubella IgG, Rubella IgG Ab, "Rubella Antibody, IgG", "Rubella Antibodies, IgG",
    "Rubella Ab, IgG", Rubella Virus IgG, Anti-Rubella IgG]
  canonical_unit: IU/mL
  other_units: [{unit: kIU/L, factor: 1}]
  assay_units: [index]
  direction: higher_better
  benign_flags: [high]
  default_range: {low: 10}
  plausible_range: {low: 0, high: 10000}
  qualitative_scheme: positive_expected
  explanation:
    measures: Rubella IgG shows whether you have antibodies against German measles, which matters most before a pregnancy.
    high: A positive or high rubella IgG generally means you are protected by vaccination or an earlier infection.
    low: A low or negative rubella IgG means protection was not shown, and a doctor can advise on the MMR vaccine.
    influences: Rubella IgG can wane over the years, and values near the cut-off vary from lab to lab.
