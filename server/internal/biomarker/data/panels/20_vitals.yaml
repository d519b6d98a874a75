code: vitals
name: Vital signs
sentence_name: vital sign
source:
  title: Vital Signs
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/vitalsigns.html
biomarkers:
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
