code: hormones
name: Hormones
sentence_name: hormone
source:
  title: How to Understand Your Lab Results
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/how-to-understand-your-lab-results/
biomarkers:
  - code: testosterone_total
    name: Total testosterone
    sentence_name: Total testosterone
    specimen: serum_or_plasma
    loinc: 14913-8
    aliases: [Total testosterone]
    canonical_unit: nmol/L
    other_units: [{unit: ng/dL, factor: 0.03467}, {unit: ng/mL, factor: 3.467}]
    direction: range
    source:
      title: Testosterone Levels Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/testosterone-levels-test/

  - code: testosterone_free
    name: Free testosterone
    sentence_name: Free testosterone
    specimen: serum_or_plasma
    loinc: 14914-6
    aliases: [Free testosterone]
    canonical_unit: pmol/L
    other_units: [{unit: nmol/L, factor: 1000}, {unit: pg/mL, factor: 3.467}, {unit: ng/dL, factor: 34.67}]
    direction: range
    source:
      title: Testosterone Levels Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/testosterone-levels-test/

  - code: shbg
    name: Sex hormone-binding globulin (SHBG)
    sentence_name: Sex hormone-binding globulin (SHBG)
    specimen: serum_or_plasma
    loinc: 13967-5
    aliases: [Sex hormone-binding globulin (SHBG)]
    canonical_unit: nmol/L
    direction: range
    source:
      title: SHBG Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/shbg-blood-test/

  - code: oestradiol
    name: Oestradiol (E2)
    sentence_name: Oestradiol (E2)
    specimen: serum_or_plasma
    loinc: 14715-7
    aliases: [Oestradiol (E2)]
    canonical_unit: pmol/L
    other_units: [{unit: pg/mL, factor: 3.671}, {unit: ng/L, factor: 3.671}]
    direction: range
    source:
      title: Estrogen Levels Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/estrogen-levels-test/

  - code: progesterone
    name: Progesterone
    sentence_name: Progesterone
    specimen: serum_or_plasma
    loinc: 14890-8
    aliases: [Progesterone]
    canonical_unit: nmol/L
    other_units: [{unit: ng/mL, factor: 3.18}]
    direction: range
    source:
      title: Progesterone Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/progesterone-test/

  - code: fsh
    name: Follicle-stimulating hormone (FSH)
    sentence_name: Follicle-stimulating hormone (FSH)
    specimen: serum_or_plasma
    loinc: 15067-2
    aliases: [Follicle-stimulating hormone (FSH)]
    canonical_unit: IU/L
    other_units: [{unit: mIU/mL, factor: 1}, {unit: U/L, factor: 1}]
    direction: range
    source:
      title: Follicle-Stimulating Hormone (FSH) Levels Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/follicle-stimulating-hormone-fsh-levels-test/

  - code: lh
    name: Luteinising hormone (LH)
    sentence_name: Luteinising hormone (LH)
    specimen: serum_or_plasma
    loinc: 10501-5
    aliases: [Luteinising hormone (LH)]
    canonical_unit: IU/L
    other_units: [{unit: mIU/mL, factor: 1}, {unit: U/L, factor: 1}]
    direction: range
    source:
      title: Luteinizing Hormone (LH) Levels Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/luteinizing-hormone-lh-levels-test/

  - code: prolactin
    name: Prolactin
    sentence_name: Prolactin
    specimen: serum_or_plasma
    loinc: 15081-3
    aliases: [Prolactin]
    canonical_unit: mIU/L
    other_units: [{unit: uIU/mL, factor: 1}, {unit: ng/mL, factor: 21.2}, {unit: ug/L, factor: 21.2}]
    direction: range
    source:
      title: Prolactin Levels
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/prolactin-levels/

  - code: cortisol
    name: Cortisol
    sentence_name: Cortisol
    specimen: serum_or_plasma
    loinc: 14675-3
    aliases: [Cortisol]
    canonical_unit: nmol/L
    other_units: [{unit: ug/dL, factor: 27.59}]
    direction: range
    source:
      title: Cortisol Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/cortisol-test/

  - code: dhea_sulphate
    name: DHEA sulphate
    sentence_name: DHEA sulphate
    specimen: serum_or_plasma
    loinc: 14688-6
    aliases: [DHEA sulphate]
    canonical_unit: umol/L
    other_units: [{unit: ug/dL, factor: 0.02714}]
    direction: range
    source:
      title: DHEA Sulfate Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/dhea-sulfate-test/

  - code: igf_1
    name: Insulin-like growth factor 1 (IGF-1)
    sentence_name: Insulin-like growth factor 1 (IGF-1)
    specimen: serum_or_plasma
    loinc: 2484-4
    aliases: [Insulin-like growth factor 1 (IGF-1)]
    canonical_unit: ug/L
    other_units: [{unit: ng/mL, factor: 1}, {unit: nmol/L, factor: 7.649}]
    direction: range
    source:
      title: IGF-1 (Insulin-like Growth Factor 1) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/igf-1-insulin-like-growth-factor-1-test/
