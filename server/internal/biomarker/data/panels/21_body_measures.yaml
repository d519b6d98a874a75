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
    sentence_name: Height
    specimen: body
    loinc: 8302-2
    aliases: [Height]
    canonical_unit: cm
    other_units: [{unit: m, factor: 100}, {unit: in, factor: 2.54}]
    direction: range

  - code: weight
    name: Weight
    sentence_name: Weight
    specimen: body
    loinc: 29463-7
    aliases: [Weight]
    canonical_unit: kg
    other_units: [{unit: lb, factor: 0.45359237}]
    direction: range

  - code: bmi
    name: Body mass index (BMI)
    sentence_name: Body mass index (BMI)
    specimen: body
    loinc: 39156-5
    aliases: [Body mass index (BMI)]
    canonical_unit: kg/m2
    direction: range

  - code: waist_circumference
    name: Waist circumference
    sentence_name: Waist circumference
    specimen: body
    loinc: 8280-0
    aliases: [Waist circumference]
    canonical_unit: cm
    other_units: [{unit: in, factor: 2.54}]
    direction: range

  - code: body_fat_percent
    name: Body fat (%)
    sentence_name: Body fat (%)
    specimen: body
    loinc: 41982-0
    aliases: [Body fat (%)]
    canonical_unit: "%"
    direction: range
