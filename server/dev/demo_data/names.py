"""Names of demo students. No first name is in two lists, so no full name occurs twice."""

FEMALE_NAMES = """
    Aaliyah Abeer Afnan Aisha Amal Arwa Asiya Asma Aya Basma Bushra Dalia Dina Duha Fadwa Farah
    Fatima Ghada Habiba Hafsa Hajar Halima Hana Hiba Iman Inaya Isra Jamila Jana Kawthar Khadija
    Lamya Layla Lubna Maha Malak Marwa Maryam Muna Nadia Naima Noor Rahma Rania Reem Safiya Sakina
    Salma Samira Sana Shifa Suhaila Tasnim Wafa Warda Yasmin Yusra Zainab Zara Zaytun
"""
MALE_NAMES = """
    Abbas Adam Adnan Amir Anas Ayman Ayyub Bashir Bilal Dawud Ehsan Faisal Faris Habib Hadi Hamza
    Harun Hassan Ibrahim Idris Ilyas Imran Ismail Jafar Jamal Kamil Khalid Luqman Mahdi Musa Mustafa
    Nabil Nuh Omar Qasim Rayyan Saad Salim Sami Tariq Umair Walid Yasin Yunus Yusuf Zayd
"""
COLLEGE_MALE_NAMES = """
    Abdullah Ammar Anwar Arqam Hudhayfa Ishaq Jabir Junaid Muadh Muhammad Musab Rashid Salman
    Suhayb Sulayman Talha Usama Uthman Zakariya Zubayr
"""
LAST_NAMES = """
    Abdi Ahmed Akhtar Ali Ansari Aziz Bakr Chaudhry Demir Diallo Farouk Ghani Haddad Hamid Hashmi
    Hussain Iqbal Jalloh Karim Khalil Khan Latif Mahmoud Malik Mirza Najjar Osman Patel Qadir Rafiq
    Saleh Shah Sharif Siddiqui Taha Uddin Warsame Yilmaz Zaman
"""
INDONESIAN_FEMALE_NAMES = """
    Adinda Alya Annisa Aulia Ayu Azizah Bunga Cahya Citra Dewi Dian Fadhila Fitri Hanifah Indah
    Intan Kartika Laila Lestari Maya Melati Mutia Nabila Najwa Nisa Nurul Putri Rahmi Ratna Rini
    Salsabila Sari Siti Syifa Tiara Ulfa Wulan Zahra
"""
INDONESIAN_MALE_NAMES = """
    Aditya Agus Akbar Alif Arif Bagas Bayu Daffa Dimas Fadli Fahmi Fajar Farhan Fikri Galih Hafiz
    Hanif Ihsan Ilham Irfan Lutfi Naufal Raditya Rafi Raihan Reza Ridho Rizki Satria Taufik Wahyu
    Wildan Yoga Zaki
"""
INDONESIAN_LAST_NAMES = """
    Firdaus Hakim Harahap Hasibuan Hidayat Kurnia Kusuma Lubis Maulana Nasution Nugraha Permana
    Pratama Ramadhani Santoso Siregar Tanjung Utama Wijaya
"""
