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
    sentence_name: Systolic blood pressure
    specimen: body
    loinc: 8480-6
    aliases: [Systolic blood pressure]
    canonical_unit: mmHg
    other_units: [{unit: kPa, factor: 7.501}]
    direction: range
    source:
      title: Measuring Blood Pressure
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/measuring-blood-pressure/

  - code: diastolic_blood_pressure
    name: Diastolic blood pressure
    sentence_name: Diastolic blood pressure
    specimen: body
    loinc: 8462-4
    aliases: [Diastolic blood pressure]
    canonical_unit: mmHg
    other_units: [{unit: kPa, factor: 7.501}]
    direction: range
    source:
      title: Measuring Blood Pressure
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/measuring-blood-pressure/

  - code: pulse_rate
    name: Pulse rate
    sentence_name: Pulse rate
    specimen: body
    loinc: 8867-4
    aliases: [Pulse rate]
    canonical_unit: /min
    direction: range

  - code: oxygen_saturation
    name: Oxygen saturation (SpO2)
    sentence_name: Oxygen saturation (SpO2)
    specimen: body
    loinc: 59408-5
    aliases: [Oxygen saturation (SpO2)]
    canonical_unit: "%"
    direction: range
    source:
      title: Pulse Oximetry
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/pulse-oximetry/
