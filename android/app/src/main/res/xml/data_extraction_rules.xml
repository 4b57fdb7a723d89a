<?xml version="1.0" encoding="utf-8"?>
<!-- allowBackup="false" disables cloud backup but not device-to-device transfer. Only databases
     are transferred: encrypted API keys are stored elsewhere, and another device cannot read them. -->
<data-extraction-rules>
    <device-transfer>
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
