- code: systolic_blood_pressure
  name: Systolic blood pressure
  sentence_name: systolic blood pressure
  specimen: body
  loinc: 8480-6
  aliases: [Systolic blood pressure, Systolic, Systolic BP, Systolic Pressure, BP Systolic,
    "Blood Pressure, Systolic", SBP]
  canonical_unit: mmHg
  other_units: [{unit: kPa, factor: 7.501}]
  direction: lower_better
  default_range: {low: 90, high: 129}
  plausible_range: {low: 50, high: 300}
  # American Heart Association, severe hypertension above 180 mmHg systolic.
  critical_limits: {high: 180}
  source:
    title: Measuring Blood Pressure
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/measuring-blood-pressure/
  explanation:
    measures: Systolic blood pressure, the upper number, is the pressure in your arteries as the heart beats.
    high: High systolic blood pressure can relate to age, salt, weight or family tendency, and it takes readings on several days to know your usual level.
    low: Low systolic blood pressure is normal for many people, and matters mainly if it comes with dizziness or fainting.
    influences: Nerves at the clinic, caffeine, talking and a cuff that is too small can raise systolic blood pressure.

- code: diastolic_blood_pressure
  name: Diastolic blood pressure
  sentence_name: diastolic blood pressure
  specimen: body
  loinc: 8462-4
  aliases: [Diastolic blood pressure, Diastolic, Diastolic BP, Diastolic Pressure, BP Diastolic,
    "Blood Pressure, Diastolic", DBP]
  canonical_unit: mmHg
  other_units: [{unit: kPa, factor: 7.501}]
  direction: lower_better
  default_range: {low: 60, high: 84}
  plausible_range: {low: 25, high: 200}
  # American Heart Association, severe hypertension above 120 mmHg diastolic.
  critical_limits: {high: 120}
  source:
    title: Measuring Blood Pressure
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/measuring-blood-pressure/
  explanation:
    measures: Diastolic blood pressure, the lower number, is the pressure in your arteries while the heart rests between beats.
    high: High diastolic blood pressure can relate to extra weight, alcohol, inactivity or sleep apnoea, and is judged over repeated readings.
    low: Low diastolic blood pressure can relate to fitness, dehydration, blood pressure medicines or stiffer arteries in later life.
    influences: Crossed legs, an unsupported back or arm and a full bladder can lift diastolic blood pressure.

- code: pulse_rate
  name: Pulse rate
  sentence_name: pulse rate
  specimen: body
  loinc: 8867-4
  aliases: [Pulse rate, Pulse, Heart Rate, Resting Heart Rate, Resting Pulse, Resting Pulse Rate]
  canonical_unit: /min
  direction: range
  default_range: {low: 60, high: 100}
  plausible_range: {low: 20, high: 260}
  explanation:
    measures: Pulse rate is the number of times your heart beats in a minute.
    high: A fast pulse can relate to nerves, fever, dehydration, anaemia, an overactive thyroid or the heart's rhythm.
    low: A slow pulse is common in fit people and with some heart medicines, and matters mainly if you feel faint or breathless.
    influences: Coffee, nicotine and hurrying to the appointment can all quicken your pulse.

- code: oxygen_saturation
  name: Oxygen saturation (SpO2)
  sentence_name: oxygen saturation
  specimen: body
  loinc: 59408-5
  aliases: [Oxygen saturation (SpO2), SpO2, Oxygen Saturation, O2 Saturation, O2 Sat, Pulse Oximetry, Pulse Ox,
    Blood Oxygen]
  canonical_unit: "%"
  direction: higher_better
  benign_flags: [high]
  default_range: {low: 95, high: 100}
  plausible_range: {low: 50, high: 100}
  # MedlinePlus, Pulse Oximetry, advises contacting a provider at 92% or lower.
  critical_limits: {low: 92.1}
  source:
    title: Pulse Oximetry
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/pulse-oximetry/
  explanation:
    measures: Oxygen saturation is the share of your haemoglobin that is carrying oxygen, usually read by a clip on the finger.
    high: An oxygen saturation in the high nineties, or 100%, is normal.
    low: Low oxygen saturation can relate to a lung or heart condition, and needs urgent care if you are also short of breath.
    influences: Cold hands, nail polish, movement and skin tone can make an oxygen saturation reading less accurate.
