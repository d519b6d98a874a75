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
    sentence_name: Alpha-fetoprotein (AFP)
    specimen: serum_or_plasma
    loinc: 53962-7
    aliases: [Alpha-fetoprotein (AFP)]
    canonical_unit: ug/L
    other_units: [{unit: ng/mL, factor: 1}, {unit: IU/mL, factor: 1.21}]
    direction: range
    is_tumour_marker: true
    source:
      title: Alpha Fetoprotein (AFP) Tumor Marker Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/alpha-fetoprotein-afp-tumor-marker-test/

  - code: cea
    name: Carcinoembryonic antigen (CEA)
    sentence_name: Carcinoembryonic antigen (CEA)
    specimen: serum_or_plasma
    loinc: 2039-6
    aliases: [Carcinoembryonic antigen (CEA)]
    canonical_unit: ug/L
    other_units: [{unit: ng/mL, factor: 1}]
    direction: range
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
    aliases: [CA 19-9]
    canonical_unit: U/mL
    other_units: [{unit: kU/L, factor: 1}]
    direction: range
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
    aliases: [CA 125]
    canonical_unit: U/mL
    other_units: [{unit: kU/L, factor: 1}]
    direction: range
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
    aliases: [CA 15-3]
    canonical_unit: U/mL
    other_units: [{unit: kU/L, factor: 1}]
    direction: range
    is_tumour_marker: true

  - code: psa_total
    name: Prostate-specific antigen (total)
    sentence_name: Prostate-specific antigen (total)
    specimen: serum_or_plasma
    loinc: 2857-1
    aliases: [Prostate-specific antigen (total)]
    canonical_unit: ug/L
    other_units: [{unit: ng/mL, factor: 1}]
    direction: range
    is_tumour_marker: true
    source:
      title: Prostate-Specific Antigen (PSA) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/prostate-specific-antigen-psa-test/

  - code: psa_free
    name: Prostate-specific antigen (free)
    sentence_name: Prostate-specific antigen (free)
    specimen: serum_or_plasma
    loinc: 10886-0
    aliases: [Prostate-specific antigen (free)]
    canonical_unit: ug/L
    other_units: [{unit: ng/mL, factor: 1}]
    direction: range
    is_tumour_marker: true
    source:
      title: Prostate-Specific Antigen (PSA) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/prostate-specific-antigen-psa-test/

  - code: beta_hcg
    name: Beta-hCG
    sentence_name: Beta-hCG
    specimen: serum_or_plasma
    loinc: 21198-7
    aliases: [Beta-hCG]
    canonical_unit: IU/L
    other_units: [{unit: mIU/mL, factor: 1}]
    direction: range
    is_tumour_marker: true

  - code: ebv_vca_iga
    name: EBV viral capsid antigen IgA
    sentence_name: EBV viral capsid antigen IgA
    specimen: serum_or_plasma
    loinc: 22290-1
    aliases: [EBV viral capsid antigen IgA]
    canonical_unit: titre
    direction: range
    is_tumour_marker: true

  - code: ebv_ea_iga
    name: EBV early antigen IgA
    sentence_name: EBV early antigen IgA
    specimen: serum_or_plasma
    loinc: 47435-3
    aliases: [EBV early antigen IgA]
    canonical_unit: titre
    direction: range
    is_tumour_marker: true
