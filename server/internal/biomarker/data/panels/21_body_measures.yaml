code: body_measures
name: Body measurements
sentence_name: body measurement
source:
  title: Obesity Screening
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/obesity-screening/
biomarkers:
  - code: height
    name: Height
    sentence_name: height
    specimen: body
    loinc: 8302-2
    aliases: [Height, Ht, Body Height, Standing Height, Stature]
    canonical_unit: cm
    other_units: [{unit: m, factor: 100}, {unit: in, factor: 2.54}]
    direction: range
    plausible_range: {low: 40, high: 250}

  - code: weight
    name: Weight
    sentence_name: weight
    specimen: body
    loinc: 29463-7
    aliases: [Weight, Wt, Body Weight]
    canonical_unit: kg
    other_units: [{unit: lb, factor: 0.45359237}]
    direction: range
    plausible_range: {low: 2, high: 400}

  - code: bmi
    name: Body mass index (BMI)
    sentence_name: BMI
    specimen: body
    loinc: 39156-5
    aliases: [Body mass index (BMI), BMI, Body Mass Index, BMI (Body Mass Index)]
    canonical_unit: kg/m2
    direction: lower_better
    default_range: {low: 18.5, high: 22.9}
    plausible_range: {low: 8, high: 100}

  - code: waist_circumference
    name: Waist circumference
    sentence_name: waist circumference
    specimen: body
    loinc: 8280-0
    aliases: [Waist circumference, Waist, Waist Size, Waist Measurement, Waist Circ, Waistline,
      Abdominal Circumference, Abdominal Girth]
    canonical_unit: cm
    other_units: [{unit: in, factor: 2.54}]
    direction: lower_better
    benign_flags: [low]
    female_range: {high: 79.9}
    male_range: {high: 89.9}
    plausible_range: {low: 35, high: 250}

  - code: body_fat_percent
    name: Body fat (%)
    sentence_name: body fat percentage
    specimen: body
    loinc: 41982-0
    aliases: [Body fat (%), Body Fat, Body Fat Percentage, Body Fat Percent, Percent Body Fat, Percentage Body Fat,
      Fat Percentage, Total Body Fat, PBF]
    canonical_unit: "%"
    direction: range
    plausible_range: {low: 2, high: 75}
