code: tumour_markers
name: Tumour markers
sentence_name: tumour marker
source:
  title: Tumor Marker Tests
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/tumor-marker-tests/
biomarkers:
  - code: afp
    name: Alpha-fetoprotein (AFP)
    sentence_name: AFP
    specimen: serum_or_plasma
    loinc: 53962-7
    aliases: [Alpha-fetoprotein (AFP), AFP, Alpha-Fetoprotein, Alpha-Foetoprotein, Alphafetoprotein,
      Alpha Feto Protein, Alpha Foeto Protein, A-Fetoprotein, "AFP, Tumour Marker", "AFP, Tumor Marker", AFP (Liver)]
    canonical_unit: ug/L
    other_units:
      - {unit: ng/mL, factor: 1}
      - {unit: IU/mL, factor: 1.21}
      - {unit: kIU/L, factor: 1.21}
      - {unit: kU/L, factor: 1.21}
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 10}
    plausible_range: {low: 0, high: 2000000}
    is_tumour_marker: true
    source:
      title: Alpha Fetoprotein (AFP) Tumor Marker Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/alpha-fetoprotein-afp-tumor-marker-test/

  - code: cea
    name: Carcinoembryonic antigen (CEA)
    sentence_name: CEA
    specimen: serum_or_plasma
    loinc: 2039-6
    aliases: [Carcinoembryonic antigen (CEA), CEA, Carcinoembryonic Antigen, Carcino Embryonic Antigen,
      Carcinoembryonic Ag, CEA (Colon)]
    canonical_unit: ug/L
    other_units: [{unit: ng/mL, factor: 1}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 5}
    plausible_range: {low: 0, high: 100000}
    is_tumour_marker: true
    source:
      title: CEA Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/cea-test/

  - code: ca_19_9
    name: CA 19-9
    sentence_name: CA 19-9
    specimen: serum_or_plasma
    loinc: 24108-3
    aliases: [CA 19-9, CA19-9, CA 199, CA199, Cancer Antigen 19-9, Carbohydrate Antigen 19-9, Carbohydrate Ag 19-9,
      CA 19-9 (Pancreas)]
    canonical_unit: U/mL
    other_units: [{unit: kU/L, factor: 1}, {unit: IU/mL, factor: 1}, {unit: kIU/L, factor: 1}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 37}
    plausible_range: {low: 0, high: 1000000}
    is_tumour_marker: true
    source:
      title: CA 19-9 Blood Test (Pancreatic Cancer)
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/ca-19-9-blood-test-pancreatic-cancer/

  - code: ca_125
    name: CA 125
    sentence_name: CA 125
    specimen: serum_or_plasma
    loinc: 10334-1
    aliases: [CA 125, CA125, CA 12-5, CA 125 II, Cancer Antigen 125, Cancer Antigen (CA) 125,
      Carbohydrate Antigen 125, CA 125 (Ovary)]
    canonical_unit: U/mL
    other_units: [{unit: kU/L, factor: 1}, {unit: IU/mL, factor: 1}, {unit: kIU/L, factor: 1}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 35}
    plausible_range: {low: 0, high: 100000}
    is_tumour_marker: true
    source:
      title: CA-125 Blood Test (Ovarian Cancer)
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/ca-125-blood-test-ovarian-cancer/

  - code: ca_15_3
    name: CA 15-3
    sentence_name: CA 15-3
    specimen: serum_or_plasma
    loinc: 6875-9
    aliases: [CA 15-3, CA15-3, CA 153, CA153, Cancer Antigen 15-3, Carbohydrate Antigen 15-3, CA 15-3 (Breast)]
    canonical_unit: U/mL
    other_units: [{unit: kU/L, factor: 1}, {unit: IU/mL, factor: 1}, {unit: kIU/L, factor: 1}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 31}
    plausible_range: {low: 0, high: 30000}
    is_tumour_marker: true

  - code: psa_total
    name: Prostate-specific antigen (total)
    sentence_name: PSA
    specimen: serum_or_plasma
    loinc: 2857-1
    aliases: [Prostate-specific antigen (total), PSA, Total PSA, "PSA, Total", tPSA, Prostate Specific Antigen,
      Prostate Specific Antigen (PSA), Prostatic Specific Antigen, Prostate Specific Ag,
      Total Prostate Specific Antigen, PSA (Prostate)]
    canonical_unit: ug/L
    other_units: [{unit: ng/mL, factor: 1}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 4}
    plausible_range: {low: 0, high: 20000}
    is_tumour_marker: true
    source:
      title: Prostate-Specific Antigen (PSA) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/prostate-specific-antigen-psa-test/

  - code: psa_free
    name: Prostate-specific antigen (free)
    sentence_name: free PSA
    specimen: serum_or_plasma
    loinc: 10886-0
    aliases: [Prostate-specific antigen (free), Free PSA, "PSA, Free", fPSA, Free Prostate Specific Antigen]
    canonical_unit: ug/L
    other_units: [{unit: ng/mL, factor: 1}]
    direction: range
    benign_flags: [low]
    plausible_range: {low: 0, high: 2000}
    is_tumour_marker: true
    source:
      title: Prostate-Specific Antigen (PSA) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/prostate-specific-antigen-psa-test/

  - code: psa_free_percent
    name: Free/total PSA ratio
    sentence_name: free PSA percentage
    specimen: serum_or_plasma
    loinc: 12841-3
    aliases: [Free/total PSA ratio, Free PSA, "PSA, Free", Percent Free PSA, Free PSA Percent, Free PSA Ratio,
      Free/Total PSA, Free PSA/Total PSA, Free PSA/Total PSA Ratio, PSA Free/Total Ratio, F/T PSA Ratio]
    canonical_unit: "%"
    direction: higher_better
    benign_flags: [high]
    plausible_range: {low: 0, high: 100}
    is_tumour_marker: true
    source:
      title: Prostate-Specific Antigen (PSA) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/prostate-specific-antigen-psa-test/

  - code: beta_hcg
    name: Beta-hCG
    sentence_name: beta-hCG
    specimen: serum_or_plasma
    loinc: 21198-7
    aliases: [Beta-hCG, hCG, b-hCG, bhCG, "β-hCG", Total hCG, "hCG, Total", Total Beta hCG, "Beta hCG, Total",
      "Beta hCG, Quantitative", "hCG, Quantitative", "hCG, Beta Subunit", Human Chorionic Gonadotropin,
      Human Chorionic Gonadotrophin, Beta Human Chorionic Gonadotropin]
    canonical_unit: IU/L
    other_units: [{unit: mIU/mL, factor: 1}, {unit: U/L, factor: 1}]
    direction: range
    benign_flags: [low]
    default_range: {high: 5}
    plausible_range: {low: 0, high: 3000000}
    qualitative_scheme: negative_expected
    is_tumour_marker: true

  - code: ebv_vca_iga
    name: EBV viral capsid antigen IgA
    sentence_name: EBV VCA IgA
    specimen: serum_or_plasma
    loinc: 22290-1
    aliases: [EBV viral capsid antigen IgA, EBV VCA IgA, VCA IgA, EBV IgA VCA, Anti-EBV VCA IgA, EBV VCA IgA Antibody,
      EBV Capsid Antigen IgA, Epstein-Barr Virus VCA IgA, EB Virus VCA IgA]
    canonical_unit: titre
    assay_units: [U/mL, AU/mL, index, ratio, S/CO, COI]
    direction: lower_better
    benign_flags: [low]
    plausible_range: {low: 0, high: 20480}
    qualitative_scheme: negative_expected
    is_tumour_marker: true

  - code: ebv_ea_iga
    name: EBV early antigen IgA
    sentence_name: EBV early antigen IgA
    specimen: serum_or_plasma
    loinc: 47435-3
    aliases: [EBV early antigen IgA, EBV EA IgA, EA IgA, EBV IgA EA, Anti-EBV EA IgA, EBV EA IgA Antibody,
      Epstein-Barr Virus EA IgA, Epstein-Barr Virus Early Antigen IgA, EB Virus EA IgA]
    canonical_unit: titre
    assay_units: [U/mL, AU/mL, index, ratio, S/CO, COI]
    direction: lower_better
    benign_flags: [low]
    plausible_range: {low: 0, high: 20480}
    qualitative_scheme: negative_expected
    is_tumour_marker: true
