<resources>
    <!-- Keep these values equal to those in config/theme.ts. -->
    <color name="primary">#2563eb</color>
    <color name="navy">#1a365d</color>
</resources>
