- code: height
  name: Height
  sentence_name: height
  specimen: body
  loinc: 8302-2
  aliases: [Height, Ht, Patient Height, Body Height, Standing Height, Stature]
  canonical_unit: cm
  other_units: [{unit: m, factor: 100}, {unit: in, factor: 2.54}]
  direction: range
  plausible_range: {low: 40, high: 250}
  explanation:
    measures: Height is recorded so that your weight and some other results can be put in proportion.
    high: A taller height mostly reflects your genes and has no reference range in adults.
    low: A shorter height is mostly inherited, though losing several centimetres over the years can relate to bone or spine changes.
    influences: Height is about a centimetre greater in the morning, and shoes and posture change it too.

- code: weight
  name: Weight
  sentence_name: weight
  specimen: body
  loinc: 29463-7
  aliases: [Weight, Wt, Patient Weight, Body Weight]
  canonical_unit: kg
  other_units: [{unit: lb, factor: 0.45359237}]
  direction: range
  plausible_range: {low: 2, high: 400}
  explanation:
    measures: Weight is your total body mass, including muscle, fat, bone and water.
    high: A higher weight can come from fat, muscle or fluid, so it is read with height and waist size.
    low: A lower weight may be your natural build, but losing weight without trying is worth mentioning to a doctor.
    influences: Weight can move by a kilogram or two in a day with meals, fluids and clothing.

- code: bmi
  name: Body mass index (BMI)
  sentence_name: BMI
  specimen: body
  loinc: 39156-5
  aliases: [Body mass index (BMI), BMI, Calculated BMI, Body Mass Index, BMI (Body Mass Index)]
  canonical_unit: kg/m2
  direction: lower_better
  default_range: {low: 18.5, high: 22.9}
  plausible_range: {low: 8, high: 100}
  explanation:
    measures: BMI compares your weight with your height as a rough guide to body size.
    high: A high BMI is linked with diabetes and heart disease, and Singapore uses a cut-off of 23 because these links begin at a lower BMI in Asian people.
    low: A low BMI can reflect a naturally slight build, or can relate to undereating or illness.
    influences: BMI cannot tell muscle from fat, so it can mislead in athletes, in older people and in pregnancy.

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
  explanation:
    measures: Waist circumference is a simple guide to the fat stored around the organs in your abdomen.
    high: A large waist is linked with raised blood sugar, blood pressure and fat in the liver, even when BMI is in range.
    low: A smaller waist generally means less fat around the organs, which is favourable.
    influences: Tape position, breathing in and a recent meal can change waist circumference by a few centimetres.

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
  explanation:
    measures: Body fat percentage is an estimate of how much of your weight is fat.
    high: A high body fat percentage can relate to eating more than you use, inactivity or losing muscle with age.
    low: A low body fat percentage is common in athletes, while a very low one can affect hormones and bones.
    influences: Scales that estimate body fat percentage are swayed by fluids, meals and recent exercise, and devices often disagree.
