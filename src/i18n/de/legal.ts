export const legal = {
  terms: {title: 'AGB'},
  privacy: {title: 'Datenschutz'},
  section: {
    scope: {
      heading: 'Was Palascope macht',
      body: 'Palascope schätzt anhand eines Videos die Technik eines Padel-Schlags ein. Der Score ist eine Trainingshilfe für deinen persönlichen Gebrauch. Er ist kein medizinischer Rat und ersetzt keinen Trainer.',
    },
    plans: {
      heading: 'Gratis und Pro',
      body: 'Du kannst {{limit}} eigene Schläge gratis analysieren, die Referenzvideos beliebig oft. Mit Palascope Pro entfällt das Limit. Wenn du die App gekauft hast, bevor sie kostenlos wurde, behältst du vollen Zugriff.',
    },
    renewal: {
      heading: 'Zahlung und Verlängerung',
      body: 'Pro ist ein Jahres- oder Monatsabo. Dein Store-Konto wird mit dem Preis belastet, den du vor der Bestätigung siehst. Das Abo verlängert sich automatisch um denselben Zeitraum. Ein Gratis-Test geht danach in ein kostenpflichtiges Abo über.',
    },
    cancellation: {
      heading: 'Kündigung und Erstattung',
      body: 'Kündige in deinem Store-Konto unter „Abos“, spätestens 24 Stunden vor Ende des Tests oder der Laufzeit. Pro bleibt dir bis dahin, deine gespeicherten Analysen auch danach. Das Löschen der App ist keine Kündigung. Erstattungen wickelt der Store ab.',
    },
    responsibility: {
      heading: 'Deine Verantwortung',
      body: 'Filme nur Personen, die einverstanden sind, und hör auf, wenn eine Bewegung wehtut. Zusätzlich gelten die Standardbedingungen deines Stores für Apps. Deine gesetzlichen Verbraucherrechte bleiben unberührt.',
    },
    clips: {
      heading: 'Clips bleiben auf dem Handy',
      body: 'Jede Analyse läuft auf deinem Handy. Clips und Scores liegen im privaten Speicher der App. Palascope lädt sie nie hoch.',
    },
    tracking: {
      heading: 'Kein Konto, kein Tracking',
      body: 'Palascope hat keine Registrierung, keine Werbung, keine Nutzungsstatistik und keinen Server. Die App sendet uns keine Daten über dich.',
    },
    permissions: {
      heading: 'Kamera und Fotos',
      body: 'Die Kamera läuft nur, solange die Kameraansicht offen ist, und nimmt keinen Ton auf. Beim Import erhält Palascope nur das Video, das du auswählst.',
    },
    purchases: {
      heading: 'Käufe',
      body: 'Die App geht nur online, um beim Store Preise und deinen Kaufstatus abzufragen. Die Zahlung wickelt der Store nach seiner eigenen Datenschutzerklärung ab; deine Zahlungsdaten sehen wir nie.',
    },
    deletion: {
      heading: 'Daten löschen',
      body: 'Lösche eine Analyse im Verlauf ihres Schlags oder alles mit „Alle Daten löschen“ in den Einstellungen. Dein Kaufstatus bleibt gespeichert, damit Pro offline funktioniert.',
    },
  },
};
