code: other_serology
name: Infection screening
sentence_name: infection screening
source:
  title: How to Understand Your Lab Results
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/how-to-understand-your-lab-results/
biomarkers:
  - code: hiv_ag_ab
    name: HIV antigen/antibody screen
    sentence_name: HIV antigen/antibody screen
    specimen: serum_or_plasma
    loinc: 56888-1
    aliases: [HIV antigen/antibody screen]
    direction: range
    is_sensitive: true
    source:
      title: HIV Screening Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/hiv-screening-test/

  - code: syphilis_antibody
    name: Syphilis (Treponema pallidum) antibody
    sentence_name: Syphilis (Treponema pallidum) antibody
    specimen: serum_or_plasma
    loinc: 22587-0
    aliases: [Syphilis (Treponema pallidum) antibody]
    direction: range
    is_sensitive: true
    source:
      title: Syphilis
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/syphilis.html

  - code: h_pylori_igg
    name: Helicobacter pylori IgG antibody
    sentence_name: Helicobacter pylori IgG antibody
    specimen: serum_or_plasma
    loinc: 17859-0
    aliases: [Helicobacter pylori IgG antibody]
    direction: range
    source:
      title: Helicobacter pylori (H. pylori) Tests
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/helicobacter-pylori-h-pylori-tests/
