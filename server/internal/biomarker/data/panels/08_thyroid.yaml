code: thyroid
name: Thyroid function
sentence_name: thyroid
source:
  title: TSH (Thyroid-stimulating hormone) Test
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/tsh-thyroid-stimulating-hormone-test/
biomarkers:
  - code: tsh
    name: Thyroid-stimulating hormone (TSH)
    sentence_name: Thyroid-stimulating hormone (TSH)
    specimen: serum_or_plasma
    loinc: 3016-3
    aliases: [Thyroid-stimulating hormone (TSH)]
    canonical_unit: mIU/L
    other_units: [{unit: uIU/mL, factor: 1}, {unit: mU/L, factor: 1}, {unit: uU/mL, factor: 1}]
    direction: range

  - code: free_t4
    name: Free T4
    sentence_name: Free T4
    specimen: serum_or_plasma
    loinc: 14920-3
    aliases: [Free T4]
    canonical_unit: pmol/L
    other_units: [{unit: ng/dL, factor: 12.87}, {unit: ng/L, factor: 1.287}]
    direction: range
    source:
      title: Thyroxine (T4) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/thyroxine-t4-test/

  - code: free_t3
    name: Free T3
    sentence_name: Free T3
    specimen: serum_or_plasma
    loinc: 14928-6
    aliases: [Free T3]
    canonical_unit: pmol/L
    other_units: [{unit: pg/mL, factor: 1.536}, {unit: ng/L, factor: 1.536}, {unit: ng/dL, factor: 15.36}]
    direction: range
    source:
      title: Triiodothyronine (T3) Tests
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/triiodothyronine-t3-tests/

  - code: total_t4
    name: Total T4
    sentence_name: Total T4
    specimen: serum_or_plasma
    loinc: 14921-1
    aliases: [Total T4]
    canonical_unit: nmol/L
    other_units: [{unit: ug/dL, factor: 12.87}]
    direction: range
    source:
      title: Thyroxine (T4) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/thyroxine-t4-test/

  - code: total_t3
    name: Total T3
    sentence_name: Total T3
    specimen: serum_or_plasma
    loinc: 14930-2
    aliases: [Total T3]
    canonical_unit: nmol/L
    other_units: [{unit: ng/dL, factor: 0.01536}, {unit: ng/mL, factor: 1.536}]
    direction: range
    source:
      title: Triiodothyronine (T3) Tests
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/triiodothyronine-t3-tests/

  - code: tpo_antibody
    name: Thyroid peroxidase antibody
    sentence_name: Thyroid peroxidase antibody
    specimen: serum_or_plasma
    loinc: 8099-4
    aliases: [Thyroid peroxidase antibody]
    canonical_unit: IU/mL
    other_units: [{unit: kIU/L, factor: 1}]
    direction: range
    source:
      title: Thyroid Antibody Tests
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/thyroid-antibody-tests/

  - code: thyroglobulin_antibody
    name: Thyroglobulin antibody
    sentence_name: Thyroglobulin antibody
    specimen: serum_or_plasma
    loinc: 8098-6
    aliases: [Thyroglobulin antibody]
    canonical_unit: IU/mL
    other_units: [{unit: kIU/L, factor: 1}]
    direction: range
    source:
      title: Thyroid Antibody Tests
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/thyroid-antibody-tests/
